import type { ComponentProps } from 'react';

import { NumberInput } from '@/components/form/NumberInput';
import { FONTS } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useWindowLayout } from '@/hooks/useWindowLayout';

type AmountInputProps = ComponentProps<typeof NumberInput> & { isResult: boolean };

/** A large number box whose text shrinks to fit. A calculated amount has the accent color. */
export function AmountInput({ isResult, ...inputProps }: AmountInputProps) {
  const styles = useStyles();
  const { isShort } = useWindowLayout();
  return (
    <NumberInput
      {...inputProps}
      maxFontSize={30}
      style={[styles.input, !isShort && styles.tallInput, isResult && styles.result]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: { fontFamily: FONTS.bold },
  tallInput: { minHeight: 60 },
  result: { color: colors.primary },
}));
