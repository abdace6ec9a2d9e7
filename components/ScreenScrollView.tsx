import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SPACING } from '@/constants/theme';

/** Room between the caret and the keyboard for the rest of the field and its error. */
const KEYBOARD_OFFSET = 72;

/** The padded, scrolling content of a screen. It keeps the focused field above the keyboard. */
export function ScreenScrollView({
  children,
  onScroll,
}: Pick<ScrollViewProps, 'children' | 'onScroll'>) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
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
