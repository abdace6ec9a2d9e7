import { Decimal } from '@/lib/number/decimal';
import { createDisplayFormatter } from '@/lib/number/numberFormatter';

import {
  convertToEngineering,
  roundToDecimalPlaces,
  roundToMultiple,
  roundToSignificantFigures,
  type RoundedNumber,
  type RoundingRule,
} from './rounding';
import { parseNotationInput, parseRoundingInput } from './roundingInput';
import { describeRoundingSteps } from './roundingSteps';

function formatRounded({ value, decimalCount }: RoundedNumber): string {
  return value.toFixed(decimalCount);
}

it.each([
  ['2.5', 4, '2.500'],
  ['9.996', 3, '10.0'],
  ['0.00099996', 2, '0.0010'],
  ['-1250', 2, '-1300'],
  ['0', 3, '0.00'],
])('rounds %s to %d significant figures as %s', (text, digitCount, expected) => {
  expect(formatRounded(roundToSignificantFigures(new Decimal(text), digitCount, 'half-up'))).toBe(
    expected,
  );
});

it.each([
  ['-2.665', 'half-up', '-2.67'],
  ['2.665', 'half-even', '2.66'],
  ['2.661', 'ceiling', '2.67'],
  ['-2.661', 'floor', '-2.67'],
  ['-2.669', 'truncate', '-2.66'],
  ['-0.001', 'half-up', '0.00'],
] as const)('rounds %s to 2 places by %s as %s', (text, rule, expected) => {
  expect(formatRounded(roundToDecimalPlaces(new Decimal(text), 2, rule))).toBe(expected);
});

it.each([
  ['1.025', '0.05', '1.05'],
  ['1.49', '0.25', '1.50'],
  ['-150', '100', '-200'],
])('rounds %s to a multiple of %s as %s', (text, multiple, expected) => {
  expect(formatRounded(roundToMultiple(new Decimal(text), new Decimal(multiple), 'half-up'))).toBe(
    expected,
  );
});

it.each([
  ['12300', 4, '12.30', 3],
  ['0.00047', 2, '470', -6],
  ['0', 1, '0', 0],
])(
  'writes %s with %d digits as %sE%d in engineering notation',
  (text, digitCount, mantissa, exponent) => {
    expect(convertToEngineering(new Decimal(text), digitCount)).toEqual({ mantissa, exponent });
  },
);

it('rounds a fraction to more digits than the working precision', () => {
  const rounded = roundToDecimalPlaces(parseRoundingInput('2e40/3'), 20, 'half-up');
  expect(formatRounded(rounded)).toBe(`${'6'.repeat(40)}.${'6'.repeat(19)}7`);
});

it.each([
  ['0.004500', 4],
  ['−6.020e23', 4],
  ['1,200', 2],
  ['1/8', 3],
  ['0.00', 1],
])('counts the significant digits of %s as %d', (text, expected) => {
  expect(parseNotationInput(text).digitCount).toBe(expected);
});

it('rejects the notation of a repeating fraction', () => {
  expect(() => parseNotationInput('1/3')).toThrow('This fraction has too many digits');
});

it.each([
  ['2.674', 'half-up', ['The number lies between 2.67 and 2.68', 'Take the nearer one:\n2.67']],
  [
    '-2.675',
    'half-up',
    ['The number lies between −2.68 and −2.67', 'It is exactly halfway, so go away from 0:\n−2.68'],
  ],
  ['2.691', 'ceiling', ['The number lies between 2.69 and 2.70', 'Take the greater one:\n2.70']],
  ['2.5', 'floor', ['The number needs no rounding']],
] as const)('describes rounding %s to 2 places by %s', (text, rule, expected) => {
  const formatter = createDisplayFormatter({ decimals: 0, numberFormat: 'dot' });
  const number = new Decimal(text);
  const roundNumber = (stepRule: RoundingRule) => roundToDecimalPlaces(number, 2, stepRule);
  expect(describeRoundingSteps({ number, rule }, roundNumber, formatter)).toEqual(expected);
});
