import fc from 'fast-check';

import { createClipboardFormatter } from '@/lib/number/numberFormatter';

import {
  factorizeInteger,
  formatFactorization,
  listDivisors,
  mergeFactorizations,
} from './factorization';
import { listPrimes } from './primeRange';

const formatter = createClipboardFormatter({ decimals: 10, numberFormat: 'dot' });

describe('factorizeInteger', () => {
  it.each([
    [1, '1'],
    [360, '2³ × 3² × 5'],
    [1e15, '2¹⁵ × 5¹⁵'],
    [1009 ** 4, '1009⁴'],
    [31622743 ** 2, '31622743²'],
    [341550071728321, '10670053 × 32010157'],
    [999999999999999, '3³ × 31 × 37 × 41 × 271 × 2906161'],
    [999999999999989, '999999999999989'],
  ])('%i is %s', (value, expected) => {
    expect(formatFactorization(factorizeInteger(value), formatter)).toBe(expected);
  });

  it('splits products of primes whose rho cycles close within one batch', () => {
    const primes = listPrimes(1000, 1300);

    for (const left of primes) {
      for (const right of primes) {
        expect(factorizeInteger(left * right)[0].prime).toBe(Math.min(left, right));
      }
    }
  });

  it('returns factors that multiply back to the value', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 1e15 }), (value) => {
        const powers = factorizeInteger(value).map(({ prime, exponent }) => prime ** exponent);

        expect(powers.reduce((product, power) => product * power, 1)).toBe(value);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('mergeFactorizations', () => {
  it.each([
    ['GCD', Math.min, '2 × 3'],
    ['LCM', Math.max, '2² × 3² × 5'],
  ])('gives the factors of the %s', (_name, selectExponent, expected) => {
    const factors = mergeFactorizations([12, 18, 30].map(factorizeInteger), selectExponent);

    expect(formatFactorization(factors, formatter)).toBe(expected);
  });
});

it('lists the divisors in ascending order', () => {
  expect(listDivisors(factorizeInteger(36))).toEqual([1, 2, 3, 4, 6, 9, 12, 18, 36]);
});
