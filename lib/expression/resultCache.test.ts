import { Decimal } from '@/lib/number/decimal';

import { getCachedResult, MAX_CACHED_RESULTS } from './resultCache';

const firstResult = new Decimal(1);
const secondResult = new Decimal(2);

describe('getCachedResult', () => {
  it('returns the first result for a repeated key', () => {
    getCachedResult('repeated', () => firstResult);

    expect(getCachedResult('repeated', () => secondResult)).toBe(firstResult);
  });

  it('evicts the oldest result when the cache is full', () => {
    getCachedResult('oldest', () => firstResult);
    for (let index = 0; index < MAX_CACHED_RESULTS; index += 1) {
      getCachedResult(`key-${index}`, () => firstResult);
    }

    expect(getCachedResult('oldest', () => secondResult)).toBe(secondResult);
  });
});
