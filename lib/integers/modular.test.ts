import fc from 'fast-check';

import { parseUnboundedFraction } from '@/lib/rational/fraction';

import { calculateModularInverse, calculateModularPower, divideWithRemainder } from './modular';

describe('divideWithRemainder', () => {
  it.each([
    ['17', '5', '3', '2'],
    ['-7', '3', '-3', '2'],
    ['7', '-3', '-3', '-2'],
    ['-7', '-3', '2', '-1'],
    ['-6', '3', '-2', '0'],
    ['0.3', '0.1', '3', '0'],
    ['-0.5', '2', '-1', '1.5'],
    ['2', '2/3', '3', '0'],
    ['1', '1/3', '3', '0'],
    ['1e60', '3', '3'.repeat(60), '1'],
  ])('%s ÷ %s is %s remainder %s', (dividend, divisor, ...expected) => {
    const { quotient, remainder } = divideWithRemainder(
      parseUnboundedFraction(dividend),
      parseUnboundedFraction(divisor),
    );

    expect([quotient, remainder].map(String)).toEqual(expected);
  });
});

describe('calculateModularPower', () => {
  it.each([
    [4n, 13n, 497n, 445n],
    [-2n, 3n, 5n, 2n],
    [0n, 0n, 7n, 1n],
    [5n, 0n, 1n, 0n],
  ])('%s^%s mod %s is %s', (base, exponent, modulus, expected) => {
    expect(calculateModularPower(base, exponent, modulus)).toBe(expected);
  });
});

describe('calculateModularInverse', () => {
  it.each([
    [17n, 3120n, 2753n],
    [-3n, 7n, 2n],
    [6n, 9n, null],
    [0n, 5n, null],
  ])('of %s mod %s is %s', (value, modulus, expected) => {
    expect(calculateModularInverse(value, modulus)).toBe(expected);
  });

  it("agrees with Fermat's little theorem for a prime modulus", () => {
    const modulus = 999999999999989n;

    fc.assert(
      fc.property(fc.bigInt(1n, modulus - 1n), (value) => {
        expect(calculateModularInverse(value, modulus)).toBe(
          calculateModularPower(value, modulus - 2n, modulus),
        );
      }),
      { seed: 1 },
    );
  });
});
