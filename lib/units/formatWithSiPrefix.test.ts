import { Decimal } from '@/lib/number/decimal';

import { formatWithSiPrefix } from './formatWithSiPrefix';

it.each([
  ['0', '0 F'],
  ['999', '999 F'],
  ['4700', '4.7 kF'],
  ['0.001', '1 mF'],
  ['1e-7', '100 nF'],
  ['1e-20', '1e-20 F'],
])('formats %s as %s', (value, expected) => {
  expect(formatWithSiPrefix(new Decimal(value), 'F', String)).toBe(expected);
});

it.each([
  ['999.999', '1 kΩ'],
  ['-0.999999', '-1 Ω'],
])('takes the next prefix when %s rounds up to it', (value, expected) => {
  const formatNumber = (number: Decimal) => number.toDecimalPlaces(2).toString();
  expect(formatWithSiPrefix(new Decimal(value), 'Ω', formatNumber)).toBe(expected);
});
