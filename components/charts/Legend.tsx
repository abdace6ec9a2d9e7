import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ACCENTS, RADII, SPACING } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import type { AccentName } from '@/lib/catalog/tool';

export type LegendItem = { label: string; accent: AccentName };

export function Legend({ items }: { items: readonly LegendItem[] }) {
  const { colorScheme } = useAppTheme();
  return (
    <View style={styles.legend}>
      {items.map(({ label, accent }, index) => (
        <View key={index} style={styles.item}>
          <View style={[styles.swatch, { backgroundColor: ACCENTS[accent][colorScheme] }]} />
          <AppText variant="caption" color="secondaryText" style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: 6 },
  item: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: RADII.pill },
  label: { flexShrink: 1 },
});
