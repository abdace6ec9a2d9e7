import fc from 'fast-check';
import Fraction from 'fraction.js';

import { createDisplayFormatter } from '@/lib/number/numberFormatter';

import { expandToDecimal, formatExpansion } from './decimalExpansion';
import { convertExpansionToFraction, parseExpansion } from './decimalToFraction';
import { reduceFraction } from './unreducedFraction';

const formatter = createDisplayFormatter({ decimals: 10, numberFormat: 'dot' });

function convertText(text: string) {
  return convertExpansionToFraction(parseExpansion(text, formatter), formatter);
}

it.each([
  ['7/12', '0.58(3)'],
  ['-1/7', '−0.(142857)'],
  ['1/1024', '0.0009765625'],
  ['1/990', '0.0(01)'],
  ['10000/3', '3,333.(3)'],
  ['5', '5'],
  ['0', '0'],
])('expands %s to %s', (text, expected) => {
  expect(formatExpansion(expandToDecimal(new Fraction(text)), formatter)).toBe(expected);
});

it('truncates the period of a large prime denominator', () => {
  const expansion = expandToDecimal(new Fraction(1n, 999999999999989n));
  expect(formatExpansion(expansion, formatter)).toMatch(
    /^0\.000000000000001000000000000011\d{70}…$/,
  );
});

it.each([
  ['0.375', '3/8'],
  ['0.1(6)', '1/6'],
  ['0.1(6', '1/6'],
  ['0.16\u0305', '1/6'],
  ['0.0(3)', '1/30'],
  ['−.(3)', '-1/3'],
  ['0,(3)', '1/3'],
  ['0.(9)', '1'],
  ['1.5e-3', '3/2000'],
])('converts %s to %s', (text, expected) => {
  expect(reduceFraction(convertText(text).result).toFraction()).toBe(expected);
});

it('cancels the period by subtraction', () => {
  expect(convertText('0.1(6)').steps).toEqual([
    'Let x = 0.1(6)',
    'Line up the repeating digits:\n100x = 16.(6)\n10x = 1.(6)',
    'Subtract, so that they cancel:\n90x = 15\nx = 15/90',
  ]);
});

it.each(['0.333...', '0.1666…', '1(3)', '0.(3)4'])('asks for parentheses in %s', (text) => {
  expect(() => convertText(text)).toThrow('Put the repeating digits in parentheses');
});

it('rejects a period of 101 digits', () => {
  expect(() => convertText(`0.(${'1'.repeat(101)})`)).toThrow('Use at most 100 repeating digits');
});

it('converts a formatted expansion back to the same fraction', () => {
  const property = fc.property(
    fc.integer(),
    fc.integer({ min: 1, max: 100 }),
    (numerator, denominator) => {
      const expected = new Fraction(numerator, denominator);
      const text = formatExpansion(expandToDecimal(expected), formatter);
      expect(reduceFraction(convertText(text).result).toFraction()).toBe(expected.toFraction());
    },
  );
  fc.assert(property, { seed: 1 });
});
