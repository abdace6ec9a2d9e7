import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { SPACING } from '@/constants/theme';
import { usePasteText } from '@/hooks/usePasteText';

/** Stands at the right edge of an input card. `onPaste` receives text that is not blank. */
export function PasteButton({ onPaste }: { onPaste: (text: string) => void }) {
  const readClipboard = usePasteText(onPaste);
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
