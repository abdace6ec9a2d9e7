import { getStringAsync } from 'expo-clipboard';

import { useAppDispatch } from '@/store/hooks';
import { showMessage } from '@/store/messageSlice';

/** Returns a function that passes the clipboard's text to `onPaste`, or tells the user why it cannot. */
export function usePasteText(onPaste: (text: string) => void) {
  const dispatch = useAppDispatch();
  const showError = (text: string) => dispatch(showMessage({ text }));

  return function readClipboard() {
    getStringAsync().then(
      (text) => (text.trim() === '' ? showError('There is nothing to paste') : onPaste(text)),
      () => showError("Couldn't read the clipboard"),
    );
  };
}
