import Fraction from 'fraction.js';

import { Decimal } from '@/lib/number/decimal';
import { createDisplayFormatter } from '@/lib/number/numberFormatter';

import { formatSimplestRadical } from './exponentNotation';
import {
  calculateExactPower,
  calculateLogarithms,
  calculateRealPower,
  calculateRoot,
} from './exponents';

const formatter = createDisplayFormatter({ decimals: 10, numberFormat: 'dot' });

it.each([
  ['-8', '1/3', '-2'],
  ['-8', '2/3', '4'],
  ['-2', '-3', '-0.125'],
  ['-5', '0', '1'],
  ['0', '2', '0'],
  ['2', '0.5', '1.414213562373095048801688724209698'],
])('raises %s to the power %s', (base, exponent, expected) => {
  expect(calculateRealPower(new Decimal(base), new Fraction(exponent)).toString()).toBe(expected);
});

it.each([
  ['0', '0', 'no defined value'],
  ['0', '-1', 'divides by zero'],
  ['-8', '0.333', 'odd denominator'],
  ['10', '309', 'too large'],
  ['9', '1000000000000', 'too large'],
  ['10', '-10000', 'too close to 0'],
])('rejects %s to the power %s', (base, exponent, message) => {
  expect(() => calculateRealPower(new Decimal(base), new Fraction(exponent))).toThrow(message);
});

it.each([
  ['2', '100', '1267650600228229401496703205376'],
  ['-2/3', '-3', '-27/8'],
  ['2', '0.5', undefined],
  ['1.0000001', '1000000', undefined],
])('calculates the exact power of %s and %s as %s', (base, exponent, expected) => {
  expect(calculateExactPower(new Fraction(base), new Fraction(exponent))?.toFraction()).toBe(
    expected,
  );
});

it.each([
  [-32, 5, '-2'],
  [1000, 3, '10'],
  [0, 2, '0'],
])('finds the root of %d with degree %d', (radicand, degree, expected) => {
  expect(calculateRoot(new Decimal(radicand), degree).toString()).toBe(expected);
});

it.each([
  [72, 2, '6√2'],
  [-54, 3, '−3 × ³√2'],
  [36, 2, null],
  [7, 2, null],
  [0, 2, null],
])('simplifies the radical of %d with degree %d to %s', (radicand, degree, expected) => {
  expect(formatSimplestRadical(new Decimal(radicand), degree, formatter)).toBe(expected);
});

it.each([
  ['8', '2', '3'],
  ['125', '5', '3'],
  ['8', '0.5', '-3'],
  ['1', '7', '0'],
  ['1e100', '10', '100'],
])('finds the logarithm of %s in base %s exactly', (argument, base, expected) => {
  expect(calculateLogarithms(new Decimal(argument), new Decimal(base)).logarithm.toString()).toBe(
    expected,
  );
});
