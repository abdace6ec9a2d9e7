import { StyleSheet, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { RADII } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import type { ChemicalElement } from '@/lib/chemistry/elements';

import { CATEGORY_COLORS } from './categoryColors';

type ElementCellProps = {
  element: ChemicalElement;
  massText: string;
  frame: ViewStyle;
  onPress: () => void;
};

export function ElementCell({ element, massText, frame, onPress }: ElementCellProps) {
  const { colorScheme } = useAppTheme();
  const { name, symbol, number, category } = element;
  return (
    <Touchable
      label={`${name}, ${symbol}, ${number}, ${category}`}
      onPress={onPress}
      style={[styles.cell, { backgroundColor: CATEGORY_COLORS[category][colorScheme] }, frame]}
    >
      <AppText variant="caption">{number}</AppText>
      <AppText variant="title" style={styles.symbol}>
        {symbol}
      </AppText>
      <AppText variant="caption" style={styles.mass}>
        {massText}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.sm },
  symbol: { lineHeight: 22 },
  // Five digits and a separator must fit a compact cell.
  mass: { letterSpacing: -0.4 },
});
