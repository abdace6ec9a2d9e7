import { useAppDispatch } from '@/store/hooks';
import { showMessage } from '@/store/messageSlice';

import { useNumberFormatter } from './useNumberFormatter';

/** Wraps `onChangeText` so that text longer than `characterLimit` is refused with a message. */
export function useCharacterLimit(characterLimit: number, onChangeText: (text: string) => void) {
  const { formatInteger } = useNumberFormatter();
  const dispatch = useAppDispatch();

  return function changeText(text: string) {
    if (text.length <= characterLimit) return onChangeText(text);
    dispatch(
      showMessage({
        text: `That is too long. The limit is ${formatInteger(characterLimit)} characters.`,
      }),
    );
  };
}
