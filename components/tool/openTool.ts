import { router } from 'expo-router';
import { Keyboard } from 'react-native';

/** `query` is the search that found the tool. A converter opens on the quantity that it names. */
export function openTool(toolId: string, query = ''): void {
  Keyboard.dismiss();
  router.navigate({ pathname: `/tools/${toolId}`, params: query === '' ? {} : { query } });
}
