import { isPrime } from './primality';

/** Up to this value the sieve alone decides. Above it each candidate needs a primality test. */
export const MAX_SIEVED_VALUE = 1e9;
export const MAX_SIEVED_RANGE_WIDTH = 100_000;
export const MAX_TESTED_RANGE_WIDTH = 1000;

/** Returns the largest `end − start` that listPrimes handles without blocking input. */
export function getMaxRangeWidth(end: number): number {
  return end <= MAX_SIEVED_VALUE ? MAX_SIEVED_RANGE_WIDTH : MAX_TESTED_RANGE_WIDTH;
}

/** Returns the primes from `start` to `end` inclusive, by a segmented sieve of Eratosthenes. */
export function listPrimes(start: number, end: number): number[] {
  const offset = Math.max(start, 2);
  if (end < offset) return [];

  const compositeFlags = new Uint8Array(end - offset + 1);
  const maxSievingPrime = Math.floor(Math.sqrt(Math.min(end, MAX_SIEVED_VALUE)));
  for (const prime of listPrimes(2, maxSievingPrime)) {
    const firstMultiple = offset + ((prime - (offset % prime)) % prime);
    for (
      let multiple = Math.max(firstMultiple, prime * prime);
      multiple <= end;
      multiple += prime
    ) {
      compositeFlags[multiple - offset] = 1;
    }
  }

  const primes: number[] = [];
  for (let value = offset; value <= end; value += 1) {
    const isCandidate = compositeFlags[value - offset] === 0;
    if (isCandidate && (value <= MAX_SIEVED_VALUE || isPrime(value))) primes.push(value);
  }
  return primes;
}
