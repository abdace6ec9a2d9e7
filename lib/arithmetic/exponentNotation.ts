import type Fraction from 'fraction.js';

import type { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatDecimalOrFraction } from '@/lib/rational/formatFraction';
import { formatOperand, formatSuperscript } from '@/lib/text/mathNotation';

import { simplifyRadical } from './exponents';

/** Returns text such as "2¹⁰" or "(−8)^(1/3)". */
export function formatPower(
  base: Fraction,
  exponent: Fraction,
  formatter: NumberFormatter,
): string {
  const [baseText, exponentText] = [base, exponent].map((operand) =>
    formatOperand(formatDecimalOrFraction(operand, formatter)),
  );
  const hasSuperscript = exponent.d === 1n && exponent.gte(0);
  return hasSuperscript ? baseText + formatSuperscript(exponent.n) : `${baseText}^${exponentText}`;
}

/** Returns text such as "√2" or "³√(−8)". */
export function formatRadical(radicandText: string, degree: number): string {
  return `${degree === 2 ? '' : formatSuperscript(degree)}√${formatOperand(radicandText)}`;
}

/** Returns text such as "6√2", or null when the radical has no simpler form. */
export function formatSimplestRadical(
  radicand: Decimal,
  degree: number,
  { formatInteger }: NumberFormatter,
): string | null {
  const radical = simplifyRadical(radicand, degree);
  if (!radical) return null;
  // Without a sign, the degree would read as an exponent of the coefficient.
  const separator = degree === 2 ? '' : ' × ';
  const radicalText = formatRadical(formatInteger(radical.remainingRadicand), degree);
  return formatInteger(radical.coefficient) + separator + radicalText;
}
