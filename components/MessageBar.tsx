import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { RADII } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { dismissMessage, selectMessage } from '@/store/messageSlice';

const MIN_DURATION_MS = 2000;
const DURATION_PER_CHARACTER_MS = 60;
const UNDO_DURATION_MS = 7000;
const TAB_BAR_CLEARANCE = 56;

/** Shows the store's current message above the tab bar or the keyboard. */
export function MessageBar() {
  const dispatch = useAppDispatch();
  const message = useAppSelector(selectMessage);

  useEffect(() => {
    // Snackbar is a live region, which iOS does not have.
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message.text);
  }, [message]);

  if (!message) return null;

  const { id, text, undoAction } = message;
  return (
    <KeyboardStickyView
      offset={{ closed: -TAB_BAR_CLEARANCE }}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
    >
      <Snackbar
        // A new key restarts the timer for each message.
        key={id}
        visible
        duration={
          undoAction ? UNDO_DURATION_MS : MIN_DURATION_MS + text.length * DURATION_PER_CHARACTER_MS
        }
        action={undoAction && { label: 'Undo', onPress: () => dispatch(undoAction) }}
        onDismiss={() => dispatch(dismissMessage())}
        wrapperStyle={styles.wrapper}
        style={styles.bar}
      >
        {text}
      </Snackbar>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignSelf: 'center', maxWidth: 560 },
  bar: { borderRadius: RADII.md },
});
