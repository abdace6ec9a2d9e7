import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { SERIES_COLUMN_INDEX, type DETACHED_SERIES } from '@/lib/chemistry/tablePosition';

import { useTableLayout } from './useTableLayout';

/** Marks the gap that a detached series leaves in its period, and names the series' own row. */
export function SeriesLabels({ series }: { series: (typeof DETACHED_SERIES)[number] }) {
  const styles = useStyles();
  const { getCellFrame } = useTableLayout();
  const { category, period, firstNumber, lastNumber, rowIndex } = series;
  const gapFrame = getCellFrame({ rowIndex: period - 1, columnIndex: SERIES_COLUMN_INDEX });
  const headingFrame = getCellFrame({ rowIndex, columnIndex: 0 }, SERIES_COLUMN_INDEX);
  return (
    <>
      <View style={[styles.gap, gapFrame]}>
        <AppText
          variant="caption"
          color="primary"
          style={styles.range}
        >{`${firstNumber}–${lastNumber}`}</AppText>
      </View>
      <View style={[styles.heading, headingFrame]}>
        <AppText variant="strong" color="primary" style={styles.name}>{`${category}s`}</AppText>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  gap: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
  },
  range: { letterSpacing: -0.8, textAlign: 'center' },
  heading: { alignItems: 'flex-end', justifyContent: 'center', paddingRight: SPACING.sm },
  name: { fontSize: 12 },
}));
