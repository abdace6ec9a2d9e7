import { CalculationError } from '@/lib/CalculationError';
import { Decimal } from '@/lib/number/decimal';

import { enforceRange } from './range';
import { roundNearOne } from './roundNearOne';

/** From this argument on, tanh is 1 in every carried digit. */
const TANH_SATURATION_ARGUMENT = 100;
/** Below this argument, asinh equals its argument in every carried digit. */
const ASINH_LINEAR_ARGUMENT = 1e-25;

// The hyperbolic functions of decimal.js hang on large arguments, and its exponential does not.

export function calculateSinh(value: Decimal): Decimal {
  // The exponentials would cancel near 0.
  if (value.abs().lessThan(1)) return value.sinh();
  const exponential = value.exp();
  return enforceRange(exponential.minus(Decimal.div(1, exponential)).dividedBy(2));
}

export function calculateCosh(value: Decimal): Decimal {
  const exponential = value.exp();
  return enforceRange(exponential.plus(Decimal.div(1, exponential)).dividedBy(2));
}

export function calculateTanh(value: Decimal): Decimal {
  const sinh = calculateSinh(value.clampedTo(-TANH_SATURATION_ARGUMENT, TANH_SATURATION_ARGUMENT));
  return sinh.dividedBy(Decimal.hypot(sinh, 1));
}

export function calculateAsinh(value: Decimal): Decimal {
  // The asinh of decimal.js raises its precision by twice the exponent of the argument.
  const magnitude = value.abs();
  if (magnitude.lessThan(ASINH_LINEAR_ARGUMENT)) return value;
  if (magnitude.lessThan(1)) return value.asinh();
  return magnitude.plus(Decimal.hypot(value, 1)).naturalLogarithm().times(Decimal.sign(value));
}

export function calculateAcosh(value: Decimal): Decimal {
  const argument = roundNearOne(value);
  if (argument.lessThan(1)) throw new CalculationError('invalid-input');
  return calculateAsinh(argument.minus(1).times(argument.plus(1)).squareRoot());
}

export function calculateAtanh(value: Decimal): Decimal {
  if (roundNearOne(value).abs().greaterThanOrEqualTo(1)) {
    throw new CalculationError('invalid-input');
  }
  return value.atanh();
}
