import { type Decimal, dropGuardDigits } from '@/lib/number/decimal';

import type { AngleUnit } from './angleUnit';
import { evaluateTree } from './evaluateTree';
import { parseExpression } from './parseExpression';
import type { TimeBudget } from './timeBudget';

/** Like calculateExpression, for a result that a later calculation continues from. */
export function calculateWithGuardDigits(
  expression: string,
  angleUnit: AngleUnit,
  budget?: TimeBudget,
): Decimal {
  const value = evaluateTree(parseExpression(expression), angleUnit, budget);
  // decimal.js has a negative zero.
  return value.isZero() ? value.abs() : value;
}

/** Returns the value of `expression` to 34 significant digits, or throws a CalculationError. */
export function calculateExpression(expression: string, angleUnit: AngleUnit): Decimal {
  return dropGuardDigits(calculateWithGuardDigits(expression, angleUnit));
}
