import { createRange } from '@/lib/createRange';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import type { Factorization } from './factorization';

/** Divides `value` by each prime of its `factorization` in turn, down to 1. */
export function buildFactorizationSteps(
  value: number,
  factorization: Factorization,
  { formatInteger }: NumberFormatter,
): string[] {
  if (factorization[0].prime === value) {
    return [`No prime up to its square root divides ${formatInteger(value)}, so it is prime`];
  }

  let dividend = value;
  function describeNextDivision(prime: number): string {
    const dividendText = formatInteger(dividend);
    dividend /= prime;
    return `${dividendText} ÷ ${formatInteger(prime)} = ${formatInteger(dividend)}`;
  }
  return factorization.map(({ prime, exponent }) => {
    const lines = createRange(exponent).map(() => describeNextDivision(prime));
    return [`Divide by ${formatInteger(prime)}:`, ...lines].join('\n');
  });
}
