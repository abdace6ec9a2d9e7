import { dropGuardDigits, type Decimal } from '@/lib/number/decimal';

const MAX_NUMERATOR = 999_999;
const MAX_DENOMINATOR = 9_999;

/** Returns text such as "7/12", or null unless a simple fraction equals `value` in all 34 digits. */
export function formatSimpleFraction(value: Decimal): string | null {
  const magnitude = dropGuardDigits(value).abs();
  const isInRange = magnitude.lt(MAX_NUMERATOR) && magnitude.times(MAX_DENOMINATOR + 1).gt(1);
  if (magnitude.isInteger() || !isInRange) return null;

  const [numerator, denominator] = magnitude.toFraction(MAX_DENOMINATOR);
  const isExact = dropGuardDigits(numerator.dividedBy(denominator)).equals(magnitude);
  if (!isExact || numerator.gt(MAX_NUMERATOR)) return null;

  return `${value.isNegative() ? '−' : ''}${numerator}/${denominator}`;
}
