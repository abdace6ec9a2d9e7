import Fraction from 'fraction.js';

import { createDisplayFormatter } from '@/lib/number/numberFormatter';

import { formatDecimalOrFraction } from './formatFraction';
import { parseFieldFraction } from './fraction';

it.each([
  ['1/3', '1/3'],
  ['-1 1/2', '-3/2'],
  ['3/−4', '-3/4'],
  ['0.1', '1/10'],
  ['2.5e3', '2500'],
  ['0.5/0.75', '2/3'],
])('reads %s as %s', (text, expected) => {
  expect(parseFieldFraction(text).toFraction()).toBe(expected);
});

it('rejects a term of more than 40 digits', () => {
  expect(() => parseFieldFraction('1e-40')).toThrow('Use at most 40 digits');
});

it.each([
  ['1/4', '0,25'],
  ['-1/3', '−1/3'],
  ['1200', '1.200'],
])('formats %s as %s', (text, expected) => {
  const formatter = createDisplayFormatter({ decimals: 0, numberFormat: 'comma' });
  expect(formatDecimalOrFraction(new Fraction(text), formatter)).toBe(expected);
});
