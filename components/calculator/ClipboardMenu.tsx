import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { BottomSheet } from '@/components/BottomSheet';
import { SPACING } from '@/constants/theme';
import { useCopyText } from '@/hooks/useCopyText';
import { usePasteText } from '@/hooks/usePasteText';
import type { AngleUnit } from '@/lib/expression/angleUnit';
import { formatClipboardText } from '@/lib/expression/editor/formatClipboardText';
import { pasteText } from '@/store/calculatorThunks';
import { useAppDispatch } from '@/store/hooks';

type ClipboardMenuProps = { expression: string; angleUnit: AngleUnit; onClose: () => void };

export function ClipboardMenu({ expression, angleUnit, onClose }: ClipboardMenuProps) {
  const dispatch = useAppDispatch();
  const copyText = useCopyText();
  const readClipboard = usePasteText((text) => dispatch(pasteText(text)));

  function copyExpression() {
    onClose();
    copyText(({ numberFormat }) => formatClipboardText(expression, numberFormat, angleUnit));
  }

  function pasteClipboardText() {
    onClose();
    readClipboard();
  }

  return (
    <BottomSheet title="Clipboard" onClose={onClose}>
      <View style={styles.actions}>
        <AppButton
          label="Copy"
          icon="copy-outline"
          mode="contained-tonal"
          disabled={expression === ''}
          onPress={copyExpression}
          style={styles.action}
        />
        <AppButton
          label="Paste"
          icon="clipboard-outline"
          mode="contained-tonal"
          onPress={pasteClipboardText}
          style={styles.action}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg, paddingTop: 0 },
  action: { flex: 1 },
});
