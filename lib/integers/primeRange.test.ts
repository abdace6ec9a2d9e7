import { listPrimes } from './primeRange';

describe('listPrimes', () => {
  it.each([
    [0, 1, []],
    [2, 13, [2, 3, 5, 7, 11, 13]],
    [49, 49, []],
    [1e9 - 100, 1e9 + 30, [999999929, 999999937, 1000000007, 1000000009, 1000000021]],
  ])('lists the primes from %i to %i', (start, end, expected) => {
    expect(listPrimes(start, end)).toEqual(expected);
  });

  it.each([
    [0, 1e5, 9592],
    [1e9 - 1e5, 1e9, 4832],
    [1e15 - 1000, 1e15, 23],
  ])('from %i to %i finds %i primes', (start, end, expected) => {
    expect(listPrimes(start, end)).toHaveLength(expected);
  });
});
