import { catchInputError } from '@/lib/InputError';
import type { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import type { AngleUnit } from '../angleUnit';
import { calculateExpression } from '../calculateExpression';
import { tokenizeExpression } from '../tokenizeExpression';
import { formatSimpleFraction } from './formatSimpleFraction';
import { getLoneValue, isNumeric, removeTrailingOperators } from './tokenQueries';

type ValueDescription = {
  roundedText: string;
  exactText: string;
  /** The line below the expression: the preview of a calculation, or the fraction of a result. */
  secondaryText: string | null;
};

function isSingleNumber(expression: string): boolean {
  const tokens = tokenizeExpression(expression.replace(/^-/, ''));
  return tokens.length === 1 && isNumeric(tokens[0]);
}

export function calculatePreview(expression: string, angleUnit: AngleUnit): Decimal | undefined {
  const completeExpression = removeTrailingOperators(expression);
  if (isSingleNumber(completeExpression)) return undefined;
  return catchInputError(() => calculateExpression(completeExpression, angleUnit)).value;
}

/** Returns null when the expression has no value yet, or when a preview would only repeat it. */
export function describeValue(
  expression: string,
  angleUnit: AngleUnit,
  formatter: NumberFormatter,
): ValueDescription | null {
  const result = getLoneValue(expression);
  const value = result ?? calculatePreview(expression, angleUnit);
  if (!value) return null;

  const roundedText = formatter.formatNumber(value);
  return {
    roundedText,
    exactText: formatter.formatExact(value),
    secondaryText: result ? formatSimpleFraction(result) : roundedText,
  };
}
