import { StyleSheet, View } from 'react-native';

import { getAppTheme } from '@/constants/appTheme';
import { RADII } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import type { AccentName, IconName } from '@/lib/catalog/tool';

import { Icon } from './Icon';

type IconTileProps = { icon: IconName; accent: AccentName; size?: number };

export function IconTile({ icon, accent, size = 44 }: IconTileProps) {
  const { colors } = getAppTheme(useAppTheme().colorScheme, accent);
  return (
    <View
      style={[styles.tile, { width: size, height: size, backgroundColor: colors.primaryContainer }]}
    >
      <Icon name={icon} size={size / 2 + 2} color={colors.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.md },
});
