import {
  countCombinations,
  countPermutations,
  factorizeFactorial,
  type Count,
} from '@/lib/combinatorics/counting';
import { calculateCountDigits } from '@/lib/combinatorics/fixtures/calculateCountDigits';
import { estimateProduct } from '@/lib/combinatorics/product';

import type { TestCase } from './testCase';

const CHECKSUM_MODULUS = 1_000_000_007;

/** `checksum` is the count modulo CHECKSUM_MODULUS, so it depends on every digit. */
function summarizeCount(count: Count) {
  const digits = calculateCountDigits(count);
  return {
    estimatedDigitCount: count && estimateProduct(count).digitCount,
    digitCount: digits.length,
    leadingDigits: digits.slice(0, 20),
    checksum: Array.from(digits).reduce(
      (sum, digit) => (sum * 10 + Number(digit)) % CHECKSUM_MODULUS,
      0,
    ),
  };
}

/** Expected values are from Python's integers. */
export const COUNT_CASES: TestCase[] = [
  {
    name: '10000!',
    calculate: () => summarizeCount(factorizeFactorial(10000)),
    expected: {
      estimatedDigitCount: 35660,
      digitCount: 35660,
      leadingDigits: '28462596809170545189',
      checksum: 531950728,
    },
  },
  {
    name: 'P(10000, 10000)',
    calculate: () =>
      summarizeCount(
        countPermutations({ itemCount: 10000, chosenCount: 10000, allowsRepetition: false }),
      ),
    expected: {
      estimatedDigitCount: 35660,
      digitCount: 35660,
      leadingDigits: '28462596809170545189',
      checksum: 531950728,
    },
  },
  {
    name: '10000^10000',
    calculate: () =>
      summarizeCount(
        countPermutations({ itemCount: 10000, chosenCount: 10000, allowsRepetition: true }),
      ),
    expected: {
      estimatedDigitCount: 40001,
      digitCount: 40001,
      leadingDigits: '10000000000000000000',
      checksum: 551643928,
    },
  },
  {
    name: '9999^10000',
    calculate: () =>
      summarizeCount(
        countPermutations({ itemCount: 9999, chosenCount: 10000, allowsRepetition: true }),
      ),
    expected: {
      estimatedDigitCount: 40000,
      digitCount: 40000,
      leadingDigits: '36786104643292992411',
      checksum: 616673012,
    },
  },
  {
    name: 'C(10000, 5000)',
    calculate: () =>
      summarizeCount(
        countCombinations({ itemCount: 10000, chosenCount: 5000, allowsRepetition: false }),
      ),
    expected: {
      estimatedDigitCount: 3009,
      digitCount: 3009,
      leadingDigits: '15917902635324389483',
      checksum: 2413012,
    },
  },
  {
    name: 'C(10000, 10000) with repetition',
    calculate: () =>
      summarizeCount(
        countCombinations({ itemCount: 10000, chosenCount: 10000, allowsRepetition: true }),
      ),
    expected: {
      estimatedDigitCount: 6019,
      digitCount: 6019,
      leadingDigits: '11228013313731727707',
      checksum: 351796635,
    },
  },
];
