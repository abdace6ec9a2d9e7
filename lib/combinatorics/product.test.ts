import fc from 'fast-check';

import type { Factorization } from '@/lib/integers/factorization';

import { factorizeFactorial } from './counting';
import { calculateCountDigits } from './fixtures/calculateCountDigits';
import {
  createPartialProduct,
  estimateProduct,
  getProductDigits,
  multiplyNextSlice,
} from './product';

const anyFactorization = fc.array(
  fc.record({
    prime: fc.constantFrom(2, 3, 5, 97, 19997),
    exponent: fc.integer({ min: 1, max: 300 }),
  }),
);

function multiplyWithBigInt(factorization: Factorization): string {
  return String(
    factorization.reduce(
      (product, { prime, exponent }) => product * BigInt(prime) ** BigInt(exponent),
      1n,
    ),
  );
}

describe('estimateProduct', () => {
  it('rounds 10000! to 34 digits', () => {
    expect(estimateProduct(factorizeFactorial(10000)).value.toString()).toBe(
      '2.846259680917054518906413212119869e+35659',
    );
  });

  it('keeps every digit of a product that it reports as exact', () => {
    const { value, isExact } = estimateProduct([{ prime: 2, exponent: 186 }]);

    expect([isExact, value.toFixed()]).toEqual([
      true,
      '98079714615416886934934209737619787751599303819750539264',
    ]);
  });

  it('counts the digits of a power of ten', () => {
    const factorization = [2, 5].map((prime) => ({ prime, exponent: 40000 }));

    expect(estimateProduct(factorization).digitCount).toBe(40001);
  });

  it('counts the digits of the BigInt product', () => {
    fc.assert(
      fc.property(anyFactorization, (factorization) => {
        expect(estimateProduct(factorization).digitCount).toBe(
          multiplyWithBigInt(factorization).length,
        );
      }),
      { seed: 1 },
    );
  });
});

describe('multiplyNextSlice', () => {
  it('returns before a long product is complete', () => {
    const product = multiplyNextSlice(createPartialProduct(factorizeFactorial(10000)));

    expect(getProductDigits(product)).toBeNull();
  });

  it('ends with the digits of the BigInt product', () => {
    fc.assert(
      fc.property(anyFactorization, (factorization) => {
        expect(calculateCountDigits(factorization)).toBe(multiplyWithBigInt(factorization));
      }),
      { seed: 1 },
    );
  });
});
