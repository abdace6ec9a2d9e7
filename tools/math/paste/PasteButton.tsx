import { getStringAsync } from 'expo-clipboard';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { SPACING } from '@/constants/theme';
import { useAppDispatch } from '@/store/hooks';
import { showMessage } from '@/store/messageSlice';

/** Stands at the right edge of an input card. `onPaste` receives text that is not blank. */
export function PasteButton({ onPaste }: { onPaste: (text: string) => void }) {
  const dispatch = useAppDispatch();
  const showError = (text: string) => dispatch(showMessage({ text }));

  function readClipboard() {
    getStringAsync().then(
      (text) => (text.trim() === '' ? showError('There is nothing to paste') : onPaste(text)),
      () => showError("Couldn't read the clipboard"),
    );
  }

  return (
    <AppButton
      mode="text"
      icon="clipboard-outline"
      label="Paste"
      onPress={readClipboard}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginLeft: 'auto', marginRight: -SPACING.md },
});
