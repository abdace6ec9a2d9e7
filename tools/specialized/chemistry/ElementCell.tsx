import type { ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { RADII } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import type { ChemicalElement } from '@/lib/chemistry/elements';

type ElementCellProps = {
  element: ChemicalElement;
  massText: string;
  frame: ViewStyle;
  onPress: () => void;
};

export function ElementCell({ element, massText, frame, onPress }: ElementCellProps) {
  const styles = useStyles();
  const { name, symbol, number, category } = element;
  return (
    <Touchable
      label={`${name}, ${symbol}, ${number}, ${category}`}
      onPress={onPress}
      style={[styles.cell, frame]}
    >
      <AppText variant="caption">{number}</AppText>
      <AppText variant="title" color="primary" style={styles.symbol}>
        {symbol}
      </AppText>
      <AppText variant="caption">{massText}</AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.sm,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  symbol: { lineHeight: 22 },
}));
