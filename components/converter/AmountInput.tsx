import type { ComponentProps } from 'react';

import { NumberInput } from '@/components/form/NumberInput';
import { FONTS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useFittingFontSize } from '@/hooks/useFittingFontSize';
import { useWindowLayout } from '@/hooks/useWindowLayout';

const FIT_OPTIONS = { minSize: 12, maxSize: 30, horizontalPadding: SPACING.md };

type AmountInputProps = ComponentProps<typeof NumberInput> & { isResult: boolean };

/** A large number box whose text shrinks to fit. A calculated amount has the accent color. */
export function AmountInput({ isResult, ...inputProps }: AmountInputProps) {
  const styles = useStyles();
  const { isShort } = useWindowLayout();
  const { fontSize, onLayout } = useFittingFontSize(inputProps.value, FIT_OPTIONS);
  return (
    <NumberInput
      {...inputProps}
      onLayout={onLayout}
      style={[styles.input, !isShort && styles.tallInput, isResult && styles.result, { fontSize }]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: { fontFamily: FONTS.bold },
  tallInput: { minHeight: 60 },
  result: { color: colors.primary },
}));
