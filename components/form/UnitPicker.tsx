import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import type { SelectionProps } from '@/components/option';
import { PickerButton } from '@/components/PickerButton';
import { SPACING } from '@/constants/theme';

type UnitPickerProps<Value extends string> = SelectionProps<Value> & { symbol: string };

/** The picker inside the right end of the number box that `label` names. */
export function UnitPicker<Value extends string>({
  label,
  symbol,
  ...selection
}: UnitPickerProps<Value>) {
  return (
    <PickerButton {...selection} label={`${label} unit`} style={styles.button}>
      <AppText variant="strong" color="primary">
        {symbol}
      </AppText>
    </PickerButton>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'flex-end', paddingRight: SPACING.md },
});
