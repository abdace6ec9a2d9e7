import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SPACING } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { ELEMENT_CATEGORIES } from '@/lib/chemistry/elements';

import { CATEGORY_COLORS } from './categoryColors';
import { useTableLayout } from './useTableLayout';

/** The start of the gap above the transition metals, which a phone shows without scrolling. */
const POSITION = { rowIndex: 0, columnIndex: 2 };
const COLUMN_SPAN = 4;

/** Each swatch is a small cell of its category. */
export function CategoryLegend() {
  const { colorScheme } = useAppTheme();
  const { getCellFrame } = useTableLayout();
  return (
    <View style={[getCellFrame(POSITION, COLUMN_SPAN), styles.legend]}>
      {ELEMENT_CATEGORIES.map((category) => (
        <View key={category} style={styles.item}>
          <View
            style={[styles.swatch, { backgroundColor: CATEGORY_COLORS[category][colorScheme] }]}
          />
          <AppText variant="caption" color="secondaryText">
            {category}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { height: 'auto', gap: 3, paddingTop: SPACING.xs, paddingLeft: SPACING.lg },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  swatch: { width: 22, height: 14, borderRadius: 4 },
});
