import { CalculationError } from '@/lib/CalculationError';
import { Decimal } from '@/lib/number/decimal';

import { roundNearOne } from './roundNearOne';

const LN_10 = new Decimal('2.3025850929940456840179914546843642076011014886288');

export function calculateNaturalLogarithm(value: Decimal): Decimal {
  if (value.lessThanOrEqualTo(0)) throw new CalculationError('invalid-input');
  return roundNearOne(value).naturalLogarithm();
}

export function calculateCommonLogarithm(value: Decimal): Decimal {
  return calculateNaturalLogarithm(value).dividedBy(LN_10);
}
