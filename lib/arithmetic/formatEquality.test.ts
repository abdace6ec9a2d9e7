import { Decimal } from '@/lib/number/decimal';
import { createDisplayFormatter } from '@/lib/number/numberFormatter';

import { formatEquality } from './formatEquality';

const formatter = createDisplayFormatter({ decimals: 2, numberFormat: 'dot' });

it.each([
  ['0.25', '= 0.25'],
  ['0.125', '≈ 0.13'],
])('formats %s as "%s"', (text, expected) => {
  expect(formatEquality(new Decimal(text), formatter)).toBe(expected);
});

it.each([
  [8, '= 30'],
  [3, '≈ 30'],
])('formats 30 with the operand 1/%d as "%s"', (denominator, expected) => {
  expect(formatEquality(new Decimal(30), formatter, [Decimal.div(1, denominator)])).toBe(expected);
});
