import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import type { SelectionProps } from '@/components/option';
import { PickerButton } from '@/components/PickerButton';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';

import { useBoxStyles } from './useBoxStyles';

/** A field box that shows the selected option and opens a picker. */
export function SelectBox<Value extends string>(selection: SelectionProps<Value>) {
  const boxStyles = useBoxStyles();
  const selectedOption = selection.options.find((option) => option.value === selection.value);
  return (
    <PickerButton {...selection} style={[boxStyles.box, styles.button]}>
      <AppText variant="value" style={styles.text}>
        {selectedOption?.label}
      </AppText>
    </PickerButton>
  );
}

const styles = StyleSheet.create({
  // The height of a TextBox, whose border lies outside its input.
  button: {
    minHeight: TOUCH_TARGET_SIZE + 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  text: { flex: 1 },
});
