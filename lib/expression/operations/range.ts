import { CalculationError } from '@/lib/CalculationError';
import { Decimal, dropGuardDigits } from '@/lib/number/decimal';

const MAX_MAGNITUDE = new Decimal('1E308');
const MIN_MAGNITUDE = new Decimal('1E-9999');

/**
 * Returns `value`, or 0 when it is below MIN_MAGNITUDE. Throws 'overflow' beyond MAX_MAGNITUDE.
 * decimal.js hangs or throws on extreme exponents, so every intermediate value passes through here.
 */
export function enforceRange(value: Decimal): Decimal {
  if (value.e >= MIN_MAGNITUDE.e && value.e < MAX_MAGNITUDE.e) return value;
  const magnitude = dropGuardDigits(value).abs();
  if (magnitude.greaterThan(MAX_MAGNITUDE)) throw new CalculationError('overflow');
  return magnitude.lessThan(MIN_MAGNITUDE) ? new Decimal(0) : value;
}
