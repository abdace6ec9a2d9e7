import type Fraction from 'fraction.js';

import type { NumberFormatter } from '@/lib/number/numberFormatter';

export const MAX_PERIOD_DIGITS = 100;

/** The digits of −1.2(34) are "1", "2" and "34". A terminating decimal has no `periodDigits`. */
export type DecimalExpansion = {
  isNegative: boolean;
  integerDigits: string;
  prePeriodDigits: string;
  periodDigits: string;
  /** `periodDigits` holds only the first MAX_PERIOD_DIGITS of a longer period. */
  isTruncated: boolean;
};

function countFactors(value: bigint, factor: bigint): number {
  let count = 0;
  for (let quotient = value; quotient % factor === 0n; quotient /= factor) count += 1;
  return count;
}

/** Long division. A period can be as long as the denominator is large, so its length is limited. */
export function expandToDecimal({
  s: sign,
  n: numerator,
  d: denominator,
}: Fraction): DecimalExpansion {
  let remainder = numerator % denominator;
  function takeNextDigit(): string {
    const dividend = remainder * 10n;
    remainder = dividend % denominator;
    return String(dividend / denominator);
  }

  const prePeriodLength = Math.max(countFactors(denominator, 2n), countFactors(denominator, 5n));
  const prePeriodDigits = Array.from({ length: prePeriodLength }, takeNextDigit).join('');

  const periodRemainder = remainder;
  let periodDigits = remainder === 0n ? '' : takeNextDigit();
  while (remainder !== periodRemainder && periodDigits.length < MAX_PERIOD_DIGITS) {
    periodDigits += takeNextDigit();
  }

  return {
    isNegative: sign < 0n,
    integerDigits: String(numerator / denominator),
    prePeriodDigits,
    periodDigits,
    isTruncated: remainder !== periodRemainder,
  };
}

function formatPeriod({ periodDigits, isTruncated }: DecimalExpansion): string {
  if (isTruncated) return `${periodDigits}…`;
  return periodDigits && `(${periodDigits})`;
}

/** Returns text such as "0.58(3)". */
export function formatExpansion(expansion: DecimalExpansion, formatter: NumberFormatter): string {
  const integerText = (expansion.isNegative ? '-' : '') + expansion.integerDigits;
  const fractionText = expansion.prePeriodDigits + formatPeriod(expansion);
  return formatter.localizeText(fractionText ? `${integerText}.${fractionText}` : integerText);
}
