import type Fraction from 'fraction.js';

import { dropGuardDigits } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatOperand } from '@/lib/text/mathNotation';

import { convertToDecimal, convertToFraction } from './fraction';

/** Returns text such as "−7/12", or an integer. */
export function formatFraction(
  { s: sign, n: numerator, d: denominator }: Fraction,
  { formatInteger }: NumberFormatter,
): string {
  const numeratorText = formatInteger(sign * numerator);
  return denominator === 1n ? numeratorText : `${numeratorText}/${formatInteger(denominator)}`;
}

/** Returns a decimal when one is exact ("0.25"), and a fraction otherwise ("1/3"). */
export function formatDecimalOrFraction(fraction: Fraction, formatter: NumberFormatter): string {
  const decimal = dropGuardDigits(convertToDecimal(fraction));
  return convertToFraction(decimal).equals(fraction)
    ? formatter.formatExact(decimal)
    : formatFraction(fraction, formatter);
}

/** Like formatDecimalOrFraction, with parentheses where an operator needs them: "(−7/12)". */
export function formatFractionOperand(fraction: Fraction, formatter: NumberFormatter): string {
  return formatOperand(formatDecimalOrFraction(fraction, formatter));
}

/** Like formatDecimalOrFraction, but an integer never has an exponent. */
export function formatInFull(fraction: Fraction, formatter: NumberFormatter): string {
  return fraction.d === 1n
    ? formatFraction(fraction, formatter)
    : formatDecimalOrFraction(fraction, formatter);
}

/** Rounds to the `decimals` of `formatter`. */
export function formatAsDecimal(fraction: Fraction, { formatNumber }: NumberFormatter): string {
  return formatNumber(convertToDecimal(fraction));
}
