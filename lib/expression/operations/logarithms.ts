import { CalculationError } from '@/lib/CalculationError';
import type { Decimal } from '@/lib/number/decimal';

import { roundNearOne } from './roundNearOne';

function enforceLogarithmDomain(value: Decimal): Decimal {
  if (value.lessThanOrEqualTo(0)) throw new CalculationError('invalid-input');
  return roundNearOne(value);
}

export function calculateNaturalLogarithm(value: Decimal): Decimal {
  return enforceLogarithmDomain(value).naturalLogarithm();
}

export function calculateCommonLogarithm(value: Decimal): Decimal {
  return enforceLogarithmDomain(value).logarithm(10);
}
