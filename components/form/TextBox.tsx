import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppTextInput, type AppTextInputProps } from '@/components/AppTextInput';

import { useBoxStyles } from './useBoxStyles';

export type TextBoxProps = Omit<AppTextInputProps, 'onFocus' | 'onBlur'> & {
  isInvalid?: boolean;
  /** Controls inside the right end of the box, such as a unit picker. */
  children?: ReactNode;
};

export function TextBox({ isInvalid = false, children, ...inputProps }: TextBoxProps) {
  const styles = useBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      <AppTextInput
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {children}
    </View>
  );
}
