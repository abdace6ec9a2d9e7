import { Decimal } from '@/lib/number/decimal';

import {
  calculateArithmeticSum,
  calculateArithmeticTerm,
  calculateGeometricSum,
  calculateGeometricTerm,
  calculateInfiniteSum,
} from './progressions';

describe.each([
  [3, 4, 20, '79', '820'],
  [5, 9, 1, '5', '5'],
  [0.3, -0.1, 7, '-0.3', '0'],
])(
  'arithmetic sequence from %d by %d with %d terms',
  (firstTerm, difference, termCount, expectedTerm, expectedSum) => {
    const sequence = { firstTerm: new Decimal(firstTerm), difference: new Decimal(difference) };

    it(`ends at ${expectedTerm}`, () => {
      expect(calculateArithmeticTerm(sequence, termCount).toString()).toBe(expectedTerm);
    });

    it(`sums to ${expectedSum}`, () => {
      expect(calculateArithmeticSum(sequence, termCount).toString()).toBe(expectedSum);
    });
  },
);

it('reaches exactly 0 with a difference of −1/3', () => {
  const sequence = { firstTerm: new Decimal(1), difference: Decimal.div(-1, 3) };
  expect(calculateArithmeticTerm(sequence, 4).toString()).toBe('0');
});

describe.each([
  [3, 2, 10, '1536', '3069', undefined],
  [3, 1, 10, '3', '30', undefined],
  [3, 0, 1, '3', '3', '3'],
  [3, 0, 5, '0', '3', '3'],
  [3, -1, 4, '-3', '0', undefined],
  [3, -0.5, 4, '-0.375', '1.875', '2'],
  [0, 2, 4, '0', '0', '0'],
])(
  'geometric sequence from %d by %d with %d terms',
  (firstTerm, ratio, termCount, expectedTerm, expectedSum, expectedLimit) => {
    const sequence = { firstTerm: new Decimal(firstTerm), ratio: new Decimal(ratio) };

    it(`ends at ${expectedTerm}`, () => {
      expect(calculateGeometricTerm(sequence, termCount).toString()).toBe(expectedTerm);
    });

    it(`sums to ${expectedSum}`, () => {
      expect(calculateGeometricSum(sequence, termCount).toString()).toBe(expectedSum);
    });

    it('has an infinite sum only if it converges', () => {
      expect(calculateInfiniteSum(sequence)?.toString()).toBe(expectedLimit);
    });
  },
);
