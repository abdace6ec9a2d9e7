import type { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import type { Formula } from './parseFormula';

const SUBSCRIPT_DIGITS = '₀₁₂₃₄₅₆₇₈₉';
const MAX_COUNT_DECIMALS = 4;

export function formatAtomCount(count: Decimal, { formatNumber }: NumberFormatter): string {
  return formatNumber(count, MAX_COUNT_DECIMALS);
}

/** Writes the formula as it was parsed, with subscript counts and centered dots. */
export function formatFormula({ parts }: Formula, formatter: NumberFormatter): string {
  return parts
    .map(({ coefficient, text }) => {
      const prefix = coefficient.equals(1) ? '' : formatAtomCount(coefficient, formatter);
      return prefix + text.replace(/\d/g, (digit) => SUBSCRIPT_DIGITS[Number(digit)]);
    })
    .join('·');
}
