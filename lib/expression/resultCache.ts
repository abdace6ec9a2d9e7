import type { Decimal } from '@/lib/number/decimal';

export const MAX_CACHED_RESULTS = 256;

const results = new Map<string, Decimal>();

/**
 * Returns the result cached under `key`, calling `calculate` on a miss and evicting the oldest.
 * The preview evaluates the whole expression on each key press, so most function calls repeat.
 */
export function getCachedResult(key: string, calculate: () => Decimal): Decimal {
  const cachedResult = results.get(key);
  if (cachedResult) return cachedResult;
  const result = calculate();
  results.set(key, result);
  if (results.size > MAX_CACHED_RESULTS) {
    const [oldestKey] = results.keys();
    results.delete(oldestKey);
  }
  return result;
}
