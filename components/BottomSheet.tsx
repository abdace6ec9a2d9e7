import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { AppModal } from './AppModal';
import { AppText } from './AppText';
import { HeaderButton } from './HeaderButton';

type BottomSheetProps = {
  title: string;
  /** Shown above the children, or beside the title in a short window. */
  searchField?: ReactNode;
  /** Shown below the children, or beside the title in a short window. */
  actionButton?: ReactNode;
  onClose: () => void;
  children: ReactNode;
};

/** A titled sheet, open while it is mounted. Its children bring their own padding and scrolling. */
export function BottomSheet({
  title,
  searchField,
  actionButton,
  onClose,
  children,
}: BottomSheetProps) {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { isShort } = useWindowLayout();
  // A fixed height keeps the sheet from resizing while its content is filtered.
  const isFullHeight = Boolean(searchField);
  const safeAreaPadding = {
    paddingTop: isShort ? top : top + SPACING.xl,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <AppModal onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.container, safeAreaPadding]}>
        <Pressable aria-hidden focusable={false} onPress={onClose} style={styles.backdrop} />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, isFullHeight && styles.fullHeight, { paddingBottom: bottom }]}
        >
          <View style={[styles.header, isShort && styles.shortHeader]}>
            <AppText role="heading" variant="title" style={styles.title}>
              {title}
            </AppText>
            {isShort && searchField && <View style={styles.headerSearch}>{searchField}</View>}
            {isShort && actionButton}
            <HeaderButton icon="close" label="Close" onPress={onClose} />
          </View>
          {!isShort && searchField && <View style={styles.search}>{searchField}</View>}
          {children}
          {!isShort && actionButton && <View style={styles.footer}>{actionButton}</View>}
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
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingLeft: SPACING.lg,
  },
  shortHeader: { paddingVertical: SPACING.xs },
  title: { flex: 1 },
  headerSearch: { flex: 2 },
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  footer: { padding: SPACING.lg, paddingTop: 0 },
}));
