import { type Decimal, dropGuardDigits } from '@/lib/number/decimal';

/**
 * Returns exactly ±1 when `value` differs from it in its guard digits only, and `value` otherwise.
 * Logarithms and inverse functions have a zero or a domain limit there, where the rounding residue
 * of an argument such as 1 ÷ 3 × 3 would become the result or an error.
 */
export function roundNearOne(value: Decimal): Decimal {
  const rounded = dropGuardDigits(value);
  return rounded.abs().equals(1) ? rounded : value;
}
