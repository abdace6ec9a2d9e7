import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { AppText } from './AppText';

export type ScreenHeaderProps = {
  title: string;
  headerLeft?: ReactNode;
  headerRight?: ReactNode;
};

export function ScreenHeader({ title, headerLeft, headerRight }: ScreenHeaderProps) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const isTitleCentered = Boolean(headerLeft && headerRight);
  return (
    <View style={styles.header}>
      <View style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
        <View style={styles.row}>
          {headerLeft}
          <View style={[styles.titleRow, isTitleCentered && styles.centered]}>
            <View style={styles.dot} />
            <AppText
              role="heading"
              variant="title"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.title}
            >
              {title}
            </AppText>
          </View>
          {headerRight}
        </View>
      </View>
      <View style={styles.accentLine} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { backgroundColor: colors.surface },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: 52,
    paddingHorizontal: SPACING.md,
  },
  titleRow: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  centered: { justifyContent: 'center' },
  title: { flexShrink: 1 },
  dot: { width: 10, height: 10, borderRadius: RADII.pill, backgroundColor: colors.primary },
  accentLine: { height: 2, opacity: 0.3, backgroundColor: colors.primary },
}));
