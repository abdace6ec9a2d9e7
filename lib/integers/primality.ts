import { calculateModularPower } from './modular';

/** The next prime after it is still a safe integer. */
export const MAX_PRIME_INPUT = 1e15;

/** No composite below 3.8E18 passes the Miller–Rabin test for all of these (OEIS A014233). */
const MILLER_RABIN_BASES = [2, 3, 5, 7, 11, 13, 17, 19, 23];

function isStrongProbablePrime(value: bigint, base: bigint): boolean {
  let oddPart = value - 1n;
  let squaringCount = 0;
  while (oddPart % 2n === 0n) {
    oddPart /= 2n;
    squaringCount += 1;
  }

  let power = calculateModularPower(base, oddPart, value);
  if (power === 1n) return true;
  for (let index = 0; index < squaringCount; index += 1) {
    if (power === value - 1n) return true;
    power = (power * power) % value;
  }
  return false;
}

/** Deterministic for every safe integer. */
export function isPrime(value: number): boolean {
  if (value < 2) return false;
  const smallFactor = MILLER_RABIN_BASES.find((base) => value % base === 0);
  if (smallFactor !== undefined) return value === smallFactor;
  return MILLER_RABIN_BASES.every((base) => isStrongProbablePrime(BigInt(value), BigInt(base)));
}

export function findNextPrime(value: number): number {
  let candidate = value + 1;
  while (!isPrime(candidate)) candidate += 1;
  return candidate;
}

export function findPreviousPrime(value: number): number | null {
  for (let candidate = value - 1; candidate >= 2; candidate -= 1) {
    if (isPrime(candidate)) return candidate;
  }
  return null;
}
