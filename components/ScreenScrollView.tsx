import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SPACING } from '@/constants/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

/** Room between the caret and the keyboard for the rest of the field and its error. */
const KEYBOARD_OFFSET = 72;
/** The full offset would push the field under the header of a short window. */
const SHORT_WINDOW_KEYBOARD_OFFSET = 16;

/** The padded, scrolling content of a screen. It keeps the focused field above the keyboard. */
export function ScreenScrollView({
  children,
  onScroll,
}: Pick<ScrollViewProps, 'children' | 'onScroll'>) {
  const { isShort } = useWindowLayout();
  return (
    <KeyboardAwareScrollView
      bottomOffset={isShort ? SHORT_WINDOW_KEYBOARD_OFFSET : KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      scrollEventThrottle={16}
      onScroll={onScroll}
    >
      <View style={styles.content}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.md },
});
