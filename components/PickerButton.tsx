import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useSheet } from '@/hooks/useSheet';

import { Icon } from './Icon';
import type { SelectionProps } from './option';
import { PickerSheet } from './PickerSheet';
import { Touchable } from './Touchable';

type PickerButtonProps<Value extends string> = SelectionProps<Value> & {
  style?: StyleProp<ViewStyle>;
  /** Shows the current choice. */
  children: ReactNode;
};

/** A button with a chevron that opens a PickerSheet. */
export function PickerButton<Value extends string>({
  style,
  children,
  ...selection
}: PickerButtonProps<Value>) {
  const { isSheetOpen, openSheet, closeSheet } = useSheet();
  const selectedOption = selection.options.find((option) => option.value === selection.value);

  return (
    <>
      <Touchable
        label={selection.label}
        aria-valuetext={selectedOption?.label}
        onPress={openSheet}
        style={[styles.button, style]}
      >
        {children}
        <Icon name="chevron-down" size={16} />
      </Touchable>
      {isSheetOpen && <PickerSheet {...selection} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
  },
});
