import Fraction from 'fraction.js';

import { createDisplayFormatter } from '@/lib/number/numberFormatter';

import { calculateScaleFactor, createRatio, simplifyRatio } from './ratio';
import { describeSimplifySteps, describeSplitSteps, formatRatio } from './ratioSteps';

const formatter = createDisplayFormatter({ decimals: 10, numberFormat: 'dot' });

function parseRatio(text: string) {
  return text.split(':').map((term) => new Fraction(term));
}

it.each([
  ['0.1:0.3', '1:3'],
  ['1.5:2.25:3', '2:3:4'],
  ['1/3:1/2', '2:3'],
  ['0:5', '0:1'],
  ['7:9', '7:9'],
  ['9007199254740993:3', '3,002,399,751,580,331:1'],
])('simplifies %s to %s', (text, expected) => {
  expect(formatRatio(simplifyRatio(parseRatio(text)).simplestRatio, formatter)).toBe(expected);
});

it('rejects a ratio of zeros', () => {
  const zero = new Fraction(0);
  expect(() => createRatio({ A: zero, B: zero, C: null })).toThrow('One term must be more than 0');
});

it('clears decimals before it divides by the GCD', () => {
  expect(describeSimplifySteps(parseRatio('1.5:2.25'), formatter)).toEqual([
    'Multiply each term by 4:\n1.5 : 2.25 = 6 : 9',
    'Find the greatest common divisor:\nGCD of 6 and 9 = 3',
    'Divide each term by 3:\n6 : 9 = 2 : 3',
  ]);
});

it('splits a total into exact shares', () => {
  expect(describeSplitSteps(parseRatio('1:2'), new Fraction(100), formatter)).toEqual([
    'Count the parts:\n1 + 2 = 3',
    'Find one part:\n100 ÷ 3 = 100/3',
    'Multiply each term by 100/3:\n1 : 2 = 100/3 : 200/3',
  ]);
});

it.each([
  ['A', '0 stays 0 at any scale'],
  ['C', 'Enter C to scale it'],
] as const)('rejects scaling term %s of 0:5', (termName, message) => {
  expect(() => calculateScaleFactor(parseRatio('0:5'), termName, new Fraction(2))).toThrow(message);
});
