import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, RADII } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

type ScreenLayoutProps = ScreenHeaderProps & {
  /** False outside the tabs, where no tab bar keeps the content clear of the home bar. */
  hasTabBar?: boolean;
  children: ReactNode;
};

/** The frame of every screen: background, header, safe areas and the maximum content width. */
export function ScreenLayout({ hasTabBar = true, children, ...headerProps }: ScreenLayoutProps) {
  const styles = useStyles();
  const { left, right, bottom } = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: hasTabBar ? 0 : bottom,
  };
  return (
    <View style={styles.screen}>
      <View style={styles.background}>
        <View style={[styles.circle, styles.upperCircle]} />
        <View style={[styles.circle, styles.lowerCircle]} />
      </View>
      <ScreenHeader {...headerProps} />
      <View style={[styles.safeArea, safeAreaPadding]}>
        <View testID="screen-content" style={styles.content}>
          {children}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  background: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  circle: { position: 'absolute', borderRadius: RADII.pill, backgroundColor: colors.primary },
  upperCircle: { top: -60, right: -80, width: 260, height: 260, opacity: 0.09 },
  lowerCircle: { top: 220, left: -100, width: 220, height: 220, opacity: 0.06 },
  safeArea: { flex: 1, alignItems: 'center' },
  content: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
}));
