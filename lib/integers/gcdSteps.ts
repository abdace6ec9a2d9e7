import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { factorizeInteger, formatFactorization, mergeFactorizations } from './factorization';
import { getAbsoluteValue } from './gcd';

/** Every number is factorized on each key press, so the steps have lower limits than the result. */
const MAX_FACTORIZED_COUNT = 12;
const MAX_FACTORIZED_DIGITS = 12;

export function buildGcdSteps(
  values: readonly bigint[],
  { gcdText, lcmText }: { gcdText: string; lcmText: string },
  formatter: NumberFormatter,
): string[] {
  const magnitudes = values.filter((value) => value !== 0n).map(getAbsoluteValue);
  if (magnitudes.length === 0) return ['When every number is 0, both are 0 by convention.'];
  if (
    magnitudes.length > MAX_FACTORIZED_COUNT ||
    magnitudes.some((magnitude) => String(magnitude).length > MAX_FACTORIZED_DIGITS)
  ) {
    return [
      `Euclid's algorithm gives the result, one number at a time. Prime factors are shown for up to ${MAX_FACTORIZED_COUNT} numbers of up to ${MAX_FACTORIZED_DIGITS} digits.`,
    ];
  }

  const factorizations = magnitudes.map((magnitude) => factorizeInteger(Number(magnitude)));
  const factorLines = factorizations.map(
    (factors, index) =>
      `${formatter.formatInteger(magnitudes[index])} = ${formatFactorization(factors, formatter)}`,
  );

  function formatMergedProduct(selectExponent: typeof Math.min, resultText: string): string {
    const factors = mergeFactorizations(factorizations, selectExponent);
    const productText = formatFactorization(factors, formatter);
    return productText === resultText ? resultText : `${productText} = ${resultText}`;
  }

  const hasZero = magnitudes.length < values.length;
  return [
    ['Split each number into primes:', ...factorLines].join('\n'),
    `Take the lowest power of each prime that all of them share:\nGCD = ${formatMergedProduct(Math.min, gcdText)}`,
    hasZero
      ? 'Every number divides 0, so it leaves the GCD as it is. Its only multiple is 0:\nLCM = 0'
      : `Take the highest power of every prime:\nLCM = ${formatMergedProduct(Math.max, lcmText)}`,
  ];
}
