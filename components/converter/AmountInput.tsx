import { useWindowDimensions } from 'react-native';

import { NumberInput } from '@/components/form/NumberInput';
import { FONTS } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { ComponentProps } from 'react';

const MAX_FONT_SIZE = 30;
const MIN_FONT_SIZE = 12;

type AmountInputProps = ComponentProps<typeof NumberInput> & { isResult: boolean };

/** A large number box whose text shrinks to fit. A calculated amount has the accent color. */
export function AmountInput({ isResult, ...inputProps }: AmountInputProps) {
  const styles = useStyles();
  const { width, onLayout } = useLayoutSize();
  const { fontScale } = useWindowDimensions();
  const fittingSize = Math.floor((width - 24) / (inputProps.value.length * 0.63 * fontScale));
  const fontSize =
    width === 0 ? MAX_FONT_SIZE : Math.max(MIN_FONT_SIZE, Math.min(MAX_FONT_SIZE, fittingSize));
  return (
    <NumberInput
      {...inputProps}
      onLayout={onLayout}
      style={[styles.input, isResult && styles.result, { fontSize }]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: { minHeight: 60, fontFamily: FONTS.bold },
  result: { color: colors.primary },
}));
