import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { SPACING } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { MAX_DIMENSION } from '@/lib/matrix/matrixInput';

import type { SizeControlProps } from './matrixField';

/** Changes both dimensions in one tap. A 2×3 matrix from another mode becomes 2×2 or 3×3. */
export function SquareSizeStepper({ matrixLabel, size, onChange }: SizeControlProps) {
  const { colors } = useAppTheme();
  const { rowCount, columnCount } = size;
  const smallerOrder = Math.max(rowCount, columnCount) - 1;
  const largerOrder = Math.min(rowCount, columnCount) + 1;
  const setOrder = (order: number) => onChange({ rowCount: order, columnCount: order });
  return (
    <View style={styles.row}>
      <IconButton
        icon="remove-circle-outline"
        label={`Make ${matrixLabel} smaller`}
        color={colors.primary}
        disabled={smallerOrder < 1}
        onPress={() => setOrder(smallerOrder)}
      />
      <AppText variant="strong" aria-live="polite">
        {rowCount} × {columnCount}
      </AppText>
      <IconButton
        icon="add-circle-outline"
        label={`Make ${matrixLabel} larger`}
        color={colors.primary}
        disabled={largerOrder > MAX_DIMENSION}
        onPress={() => setOrder(largerOrder)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginLeft: -SPACING.md },
});
