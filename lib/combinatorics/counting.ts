// Counts are factorizations, because 10000! exceeds the 65,536 bits of a BigInt on Hermes.

import { factorizeInteger, type Factorization } from '@/lib/integers/factorization';
import { listPrimes } from '@/lib/integers/primeRange';

export const MAX_ITEM_COUNT = 10_000;

/** Null stands for 0, which has no factorization. */
export type Count = Factorization | null;

/** A selection of `chosenCount` (r) out of `itemCount` (n) items. */
export type Selection = { itemCount: number; chosenCount: number; allowsRepetition: boolean };

/** Legendre's formula: the exponent of `prime` in `value`!. */
function calculateFactorialExponent(value: number, prime: number): number {
  let exponent = 0;
  for (let power = prime; power <= value; power *= prime) exponent += Math.floor(value / power);
  return exponent;
}

/** Factorizes `numerator`! divided by the factorial of each of `denominators`. */
function divideFactorials(numerator: number, denominators: readonly number[]): Factorization {
  return listPrimes(2, numerator)
    .map((prime) => ({
      prime,
      exponent: denominators.reduce(
        (exponent, denominator) => exponent - calculateFactorialExponent(denominator, prime),
        calculateFactorialExponent(numerator, prime),
      ),
    }))
    .filter(({ exponent }) => exponent > 0);
}

export function factorizeFactorial(value: number): Factorization {
  return divideFactorials(value, []);
}

export function countFactorialTrailingZeros(value: number): number {
  return calculateFactorialExponent(value, 5);
}

function hasTooFewItems({ itemCount, chosenCount, allowsRepetition }: Selection): boolean {
  return allowsRepetition ? itemCount === 0 : itemCount < chosenCount;
}

/** Choosing r of n with repetition equals choosing r of n + r − 1 positions without it. */
export function countCombinationPositions({
  itemCount,
  chosenCount,
  allowsRepetition,
}: Selection): number {
  return allowsRepetition ? itemCount + chosenCount - 1 : itemCount;
}

export function countCombinations(selection: Selection): Count {
  const { chosenCount } = selection;
  if (chosenCount === 0) return factorizeInteger(1);
  if (hasTooFewItems(selection)) return null;
  const totalCount = countCombinationPositions(selection);
  return divideFactorials(totalCount, [chosenCount, totalCount - chosenCount]);
}

export function countPermutations(selection: Selection): Count {
  const { itemCount, chosenCount, allowsRepetition } = selection;
  if (chosenCount === 0) return factorizeInteger(1);
  if (hasTooFewItems(selection)) return null;
  if (!allowsRepetition) return divideFactorials(itemCount, [itemCount - chosenCount]);
  return factorizeInteger(itemCount).map(({ prime, exponent }) => ({
    prime,
    exponent: exponent * chosenCount,
  }));
}
