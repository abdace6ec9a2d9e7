import { createRange } from '@/lib/createRange';

import { findNextPrime, findPreviousPrime, isPrime } from './primality';

describe('isPrime', () => {
  it('finds 9,592 primes below 100,000', () => {
    expect(createRange(100_000).filter(isPrime)).toHaveLength(9592);
  });

  it.each([2047, 1373653, 25326001, 3215031751, 2152302898747, 3474749660383, 341550071728321])(
    'rejects the strong pseudoprime %i',
    (value) => {
      expect(isPrime(value)).toBe(false);
    },
  );
});

it.each([
  [0, null, 2],
  [2, null, 3],
  [3, 2, 5],
  [360, 359, 367],
  [1e15, 999999999999989, 1000000000000037],
])('the primes adjacent to %i are %s and %i', (value, ...expected) => {
  expect([findPreviousPrime(value), findNextPrime(value)]).toEqual(expected);
});
