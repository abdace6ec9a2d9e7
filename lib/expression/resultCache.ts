import type { Decimal } from '@/lib/number/decimal';

import { MAX_EXPRESSION_LENGTH } from './limits';
import { spendTimeBudget, type TimeBudget } from './timeBudget';

/** Each call takes at least one character, so the cache holds all calls of any expression. */
export const MAX_CACHED_RESULTS = MAX_EXPRESSION_LENGTH;

const results = new Map<string, Decimal>();

/**
 * Returns the result cached under `key`, calling `calculate` on a miss and evicting the oldest.
 * The preview evaluates the whole expression on each key press, so most function calls repeat.
 */
export function getCachedResult(
  key: string,
  calculate: () => Decimal,
  budget?: TimeBudget,
): Decimal {
  const cachedResult = results.get(key);
  if (cachedResult) return cachedResult;
  const result = budget ? spendTimeBudget(budget, calculate) : calculate();
  results.set(key, result);
  if (results.size > MAX_CACHED_RESULTS) {
    const [oldestKey] = results.keys();
    results.delete(oldestKey);
  }
  return result;
}
