import { InputError } from '@/lib/InputError';

import { Decimal, dropGuardDigits, type DecimalValue } from './decimal';

/** `min` and `max` are inclusive limits; `greaterThan` and `lessThan` are exclusive. */
export type NumberRange = {
  min?: DecimalValue;
  max?: DecimalValue;
  greaterThan?: DecimalValue;
  lessThan?: DecimalValue;
};

export type LimitSide = 'lower' | 'upper';

type LimitFormatter = (limit: DecimalValue, side: LimitSide) => string;

const MAX_MAGNITUDE = new Decimal('1e100');
const MIN_MAGNITUDE = new Decimal('1e-100');

/** Throws an InputError for a non-zero `value` outside the magnitudes that any field accepts. */
export function assertMagnitude(value: Decimal): void {
  // The exponent settles almost every case, which matters for a list of 10,000 values.
  if (value.e >= MIN_MAGNITUDE.e && value.e < MAX_MAGNITUDE.e) return;
  if (value.abs().greaterThan(MAX_MAGNITUDE)) {
    throw new InputError('This number is too large. The limit is 1E100.');
  }
  if (!value.isZero() && value.abs().lessThan(MIN_MAGNITUDE)) {
    throw new InputError('This number is too close to 0. The limit is 1E−100.');
  }
}

/** Throws an InputError that states the limits when `value` is outside `range`. */
export function assertInRange(
  value: Decimal,
  range: NumberRange,
  formatLimit: LimitFormatter,
): void {
  const { min, max, greaterThan, lessThan } = range;
  const compareTo = (limit: DecimalValue) =>
    dropGuardDigits(value).comparedTo(dropGuardDigits(new Decimal(limit)));
  const isBelowMin = min !== undefined && compareTo(min) < 0;
  const isAboveMax = max !== undefined && compareTo(max) > 0;

  if (greaterThan !== undefined && compareTo(greaterThan) <= 0) {
    throw new InputError(`Enter more than ${formatLimit(greaterThan, 'lower')}`);
  }
  if (lessThan !== undefined && compareTo(lessThan) >= 0) {
    throw new InputError(`Enter less than ${formatLimit(lessThan, 'upper')}`);
  }
  if ((isBelowMin || isAboveMax) && min !== undefined && max !== undefined) {
    throw new InputError(
      `Enter a value between ${formatLimit(min, 'lower')} and ${formatLimit(max, 'upper')}`,
    );
  }
  if (isBelowMin) throw new InputError(`Enter at least ${formatLimit(min, 'lower')}`);
  if (isAboveMax) throw new InputError(`Enter at most ${formatLimit(max, 'upper')}`);
}

export function allowsNegativeValues({ min, greaterThan }: NumberRange): boolean {
  const lowerLimit = greaterThan ?? min;
  return lowerLimit === undefined || new Decimal(lowerLimit).lessThan(0);
}
