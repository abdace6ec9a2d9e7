import { router } from 'expo-router';
import { Keyboard } from 'react-native';

export function openTool(toolId: string): void {
  Keyboard.dismiss();
  router.navigate(`/tools/${toolId}`);
}
