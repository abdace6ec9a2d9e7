import { catchInputError } from '@/lib/InputError';
import { dropGuardDigits, type Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import type { AngleUnit } from '../angleUnit';
import { calculateWithGuardDigits } from '../calculateExpression';
import { runWithTimeBudget, type TimeBudget } from '../timeBudget';
import { tokenizeExpression } from '../tokenizeExpression';
import { formatSimpleFraction } from './formatSimpleFraction';
import { getLoneValue, isNumeric, removeTrailingOperators } from './tokenQueries';

const TIME_SLICE_MS = 16;

export type ValueDescription = {
  roundedText: string;
  exactText: string;
  /** The line below the expression: the preview of a calculation, or the fraction of a result. */
  secondaryText: string | null;
};

function isSingleNumber(expression: string): boolean {
  const tokens = tokenizeExpression(expression.replace(/^-/, ''));
  return tokens.length === 1 && isNumeric(tokens[0]);
}

export function calculatePreview(
  expression: string,
  angleUnit: AngleUnit,
  budget?: TimeBudget,
): Decimal | undefined {
  const completeExpression = removeTrailingOperators(expression);
  if (isSingleNumber(completeExpression)) return undefined;
  const { value } = catchInputError(() =>
    calculateWithGuardDigits(completeExpression, angleUnit, budget),
  );
  return value && dropGuardDigits(value);
}

/**
 * Returns null when the expression has no value yet, or when a preview would only repeat it.
 * Returns 'pending' after one time slice; the next call resumes from the cached function results.
 */
export function describeValue(
  expression: string,
  angleUnit: AngleUnit,
  formatter: NumberFormatter,
): ValueDescription | null | 'pending' {
  const result = getLoneValue(expression);
  const value =
    result ??
    runWithTimeBudget(TIME_SLICE_MS, (budget) => calculatePreview(expression, angleUnit, budget));
  if (value === 'pending') return value;
  if (!value) return null;

  const roundedText = formatter.formatNumber(value);
  return {
    roundedText,
    exactText: formatter.formatExact(value),
    secondaryText: result ? formatSimpleFraction(result) : roundedText,
  };
}
