import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';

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
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = selection.options.find((option) => option.value === selection.value);

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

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
      {isOpen && <PickerSheet {...selection} onClose={() => setIsOpen(false)} />}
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
