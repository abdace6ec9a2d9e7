import { createRange } from '@/lib/createRange';
import { Decimal, PI, sumDecimals } from '@/lib/number/decimal';

/** From here on, the terms of STIRLING_DIVISORS give 24 digits. */
const MIN_STIRLING_ARGUMENT = 100;
const STIRLING_DIVISORS = [12, -360, 1260, -1680, 1188];
const E = Decimal.exp(1);

/** Returns n! to at least 24 digits, in a time that hardly grows with n. */
export function approximateFactorial(n: number): Decimal {
  if (n < MIN_STIRLING_ARGUMENT) {
    return createRange(n, 1).reduce((product, factor) => product.times(factor), new Decimal(1));
  }
  const correction = sumDecimals(
    STIRLING_DIVISORS.map((divisor, index) => Decimal.pow(n, -2 * index - 1).dividedBy(divisor)),
  );
  return Decimal.div(n, E)
    .pow(n)
    .times(PI.times(2 * n).sqrt())
    .times(correction.exp());
}
