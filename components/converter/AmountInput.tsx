import type { ComponentProps } from 'react';

import { NumberInput } from '@/components/form/NumberInput';
import { FONTS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useFittingFontSize } from '@/hooks/useFittingFontSize';

const FIT_OPTIONS = { minSize: 12, maxSize: 30, horizontalPadding: SPACING.md };

type AmountInputProps = ComponentProps<typeof NumberInput> & { isResult: boolean };

/** A large number box whose text shrinks to fit. A calculated amount has the accent color. */
export function AmountInput({ isResult, ...inputProps }: AmountInputProps) {
  const styles = useStyles();
  const { fontSize, onLayout } = useFittingFontSize(inputProps.value.length, FIT_OPTIONS);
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
