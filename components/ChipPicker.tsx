import { View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { CHIP_INSET } from './Chip';
import { ChipRow } from './ChipRow';
import { Icon } from './Icon';
import type { SelectionProps } from './option';
import { PickerButton } from './PickerButton';

type ChipPickerProps = SelectionProps<string> & { listLabel: string };

/** A chip for each option, and a searchable list that reaches the distant ones without scrolling. */
export function ChipPicker({ listLabel, ...selection }: ChipPickerProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.chips}>
        <ChipRow {...selection} />
      </View>
      <PickerButton {...selection} label={listLabel} style={styles.picker}>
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
