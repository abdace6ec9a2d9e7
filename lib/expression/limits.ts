import { CalculationError } from '@/lib/CalculationError';

import { VALUE_TOKEN_PATTERN } from './tokenizeExpression';

export const MAX_EXPRESSION_LENGTH = 1000;
const MAX_NESTING_DEPTH = 100;

/** A value token counts as one character, because one key press inserts it. */
function measureLength(expression: string): number {
  return expression.replace(VALUE_TOKEN_PATTERN, '0').length;
}

function measureNestingDepth(expression: string): number {
  let depth = 0;
  let maxDepth = 0;
  for (const parenthesis of expression.match(/[()]/g) ?? []) {
    depth = parenthesis === '(' ? depth + 1 : Math.max(depth - 1, 0);
    maxDepth = Math.max(maxDepth, depth);
  }
  return maxDepth;
}

/** Throws a CalculationError whose message names the limit that `expression` exceeds. */
export function assertWithinLimits(expression: string): void {
  // Most expressions are too short to reach either limit.
  if (expression.length <= MAX_NESTING_DEPTH) return;
  if (measureLength(expression) > MAX_EXPRESSION_LENGTH) {
    throw new CalculationError(
      'invalid-input',
      `A calculation can have at most ${MAX_EXPRESSION_LENGTH} characters`,
    );
  }
  if (measureNestingDepth(expression) > MAX_NESTING_DEPTH) {
    throw new CalculationError(
      'invalid-input',
      `A calculation can have at most ${MAX_NESTING_DEPTH} levels of parentheses`,
    );
  }
}
