import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { AppModal } from './AppModal';
import { AppText } from './AppText';
import { HeaderButton } from './HeaderButton';

type BottomSheetProps = {
  title: string;
  /** Fills the available height, so that the sheet does not resize while its content is filtered. */
  isFullHeight?: boolean;
  onClose: () => void;
  children: ReactNode;
};

/** A titled sheet, open while it is mounted. Its children bring their own padding and scrolling. */
export function BottomSheet({ title, isFullHeight = false, onClose, children }: BottomSheetProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <AppModal onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: top + SPACING.xl }]}
      >
        <Pressable aria-hidden focusable={false} onPress={onClose} style={styles.backdrop} />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, isFullHeight && styles.fullHeight, { paddingBottom: bottom }]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="title" style={styles.title}>
              {title}
            </AppText>
            <HeaderButton icon="close" label="Close" onPress={onClose} />
          </View>
          {children}
        </View>
      </KeyboardAvoidingView>
    </AppModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: RADII.xl,
    borderTopRightRadius: RADII.xl,
    backgroundColor: colors.surface,
  },
  fullHeight: { flexGrow: 1, flexBasis: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.md,
    paddingLeft: SPACING.lg,
  },
  title: { flex: 1 },
}));
