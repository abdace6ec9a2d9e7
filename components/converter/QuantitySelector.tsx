import { useMemo } from 'react';
import { View } from 'react-native';

import { CHIP_INSET } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { Icon } from '@/components/Icon';
import { PickerButton } from '@/components/PickerButton';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import type { IconName } from '@/lib/catalog/tool';
import { listUnitSpellings } from '@/lib/units/findQuantity';
import type { Quantity } from '@/lib/units/unit';

export type ConverterQuantity = Quantity & { icon?: IconName };

type QuantitySelectorProps = {
  quantities: readonly ConverterQuantity[];
  value: string;
  onChange: (quantityId: string) => void;
};

/** A chip for each quantity, and a searchable list that reaches the distant ones without scrolling. */
export function QuantitySelector({ quantities, ...selection }: QuantitySelectorProps) {
  const styles = useStyles();
  const options = useMemo(
    () =>
      quantities.map((quantity) => ({
        value: quantity.id,
        label: quantity.name,
        icon: quantity.icon,
        keywords: listUnitSpellings(quantity),
      })),
    [quantities],
  );
  return (
    <View style={styles.row}>
      <View style={styles.chips}>
        <ChipRow {...selection} label="Quantity" options={options} />
      </View>
      <PickerButton {...selection} label="All quantities" options={options} style={styles.picker}>
        <Icon name="grid-outline" />
      </PickerButton>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  chips: {
    flex: 1,
    paddingRight: SPACING.lg,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  picker: { justifyContent: 'flex-end', paddingLeft: SPACING.md, marginVertical: -CHIP_INSET },
}));
