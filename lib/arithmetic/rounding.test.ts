import { Decimal } from '@/lib/number/decimal';

import {
  convertToEngineering,
  roundToDecimalPlaces,
  roundToMultiple,
  roundToSignificantFigures,
  type RoundedNumber,
} from './rounding';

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
