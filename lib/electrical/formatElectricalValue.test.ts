import { Decimal } from '@/lib/number/decimal';
import { createDisplayFormatter } from '@/lib/number/numberFormatter';

import { formatCompactValue, formatResultValue } from './formatElectricalValue';

it.each([
  ['1591.54943091895', 10, '1.5915494309 kΩ'],
  ['1591.54943091895', 2, '1.59 kΩ'],
  ['1591.54943091895', 0, '1.59 kΩ'],
  ['0.0255319', 2, '25.53 mΩ'],
  ['159.154', 0, '159 Ω'],
  ['999.999', 2, '1 kΩ'],
  ['0', 2, '0 Ω'],
])('formats the result %s at %i decimals as %s', (value, decimals, expected) => {
  const formatter = createDisplayFormatter({ decimals, numberFormat: 'dot' });
  expect(formatResultValue(new Decimal(value), 'Ω', formatter)).toBe(expected);
});

it.each([
  ['1591.549', '1,592 kΩ'],
  ['999.99', '1 kΩ'],
])('formats the compact value %s in the comma format as %s', (value, expected) => {
  const formatter = createDisplayFormatter({ decimals: 10, numberFormat: 'comma' });
  expect(formatCompactValue(new Decimal(value), 'Ω', formatter)).toBe(expected);
});
