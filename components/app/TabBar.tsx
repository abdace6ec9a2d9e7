import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { FONTS, RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useAppTheme } from '@/hooks/useAppTheme';

const TABS = [
  { routeName: 'index', title: 'Calculator', icon: 'calculator' },
  { routeName: 'tools', title: 'Tools', icon: 'grid' },
  { routeName: 'favorites', title: 'Favorites', icon: 'star' },
  { routeName: 'history', title: 'History', icon: 'time' },
  { routeName: 'settings', title: 'Settings', icon: 'settings' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const safeAreaPadding = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View role="tablist" style={[styles.bar, safeAreaPadding]}>
      {TABS.map(({ routeName, title, icon }) => {
        const isSelected = state.routes[state.index].name === routeName;
        const color = isSelected ? 'primary' : 'secondaryText';
        return (
          <Touchable
            key={routeName}
            role="tab"
            label={title}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={[styles.tab, isLandscape && styles.landscapeTab]}
          >
            <View
              style={[
                styles.indicator,
                isLandscape && styles.landscapeIndicator,
                isSelected && styles.selectedIndicator,
              ]}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} color={colors[color]} />
            </View>
            <AppText
              variant="caption"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
              style={styles.title}
            >
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: 5,
  },
  landscapeTab: { flexDirection: 'row', gap: SPACING.xs },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 52,
    height: 28,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  landscapeIndicator: { width: 36 },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
  title: { fontFamily: FONTS.semiBold },
}));
