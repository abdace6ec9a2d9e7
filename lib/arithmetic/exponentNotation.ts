import type Fraction from 'fraction.js';

import { simplifyRadical } from '@/lib/integers/roots';
import { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatFractionOperand } from '@/lib/rational/formatFraction';
import { formatOperand, formatSuperscript } from '@/lib/text/mathNotation';

const MAX_SIMPLIFIED_RADICAND = 1e9;

/** Also parenthesizes E notation, because "1E30²" could be read as 1E900. */
export function formatPowerBase(numberText: string): string {
  return numberText.includes('E') ? `(${numberText})` : formatOperand(numberText);
}

/** Returns text such as "2¹⁰" or "(−8)^(1/3)". */
export function formatPower(
  baseText: string,
  exponent: Fraction,
  formatter: NumberFormatter,
): string {
  const hasSuperscript = exponent.d === 1n && exponent.gte(0);
  const exponentText = hasSuperscript
    ? formatSuperscript(exponent.n)
    : `^${formatFractionOperand(exponent, formatter)}`;
  return formatPowerBase(baseText) + exponentText;
}

/** Returns text such as "√2" or "³√(−8)". */
export function formatRadical(radicandText: string, degree = 2): string {
  return `${degree === 2 ? '' : formatSuperscript(degree)}√${formatPowerBase(radicandText)}`;
}

/** Returns text such as "6√2", or null when the root is an integer or has no simpler form. */
export function formatSimplestRadical(
  value: Decimal,
  degree: number,
  { formatInteger }: NumberFormatter,
): string | null {
  if (!value.isInteger() || value.abs().greaterThan(MAX_SIMPLIFIED_RADICAND)) return null;
  const { coefficient, radicand } = simplifyRadical(value.abs().toNumber(), degree);
  if (coefficient === 1 || radicand === 1) return null;
  // Without a sign, the degree would read as an exponent of the coefficient.
  const separator = degree === 2 ? '' : ' × ';
  const radicalText = formatRadical(formatInteger(radicand), degree);
  return formatInteger(coefficient * Decimal.sign(value)) + separator + radicalText;
}
