import { Decimal, dropGuardDigits } from '@/lib/number/decimal';

import type { Complex } from './complex';

/** Returns the least number with one significant digit that bounds both parts of all `values`. */
export function findAxisLimit(values: readonly Complex[]): Decimal {
  const maxPart = Decimal.max(
    ...values.flatMap(({ real, imaginary }) => [real.abs(), imaginary.abs()]),
  );
  return maxPart.isZero()
    ? new Decimal(1)
    : dropGuardDigits(maxPart).toSignificantDigits(1, Decimal.ROUND_UP);
}
