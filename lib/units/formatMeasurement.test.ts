import { Decimal } from '@/lib/number/decimal';
import { createClipboardFormatter, createDisplayFormatter } from '@/lib/number/numberFormatter';

import { formatMeasurement } from './formatMeasurement';
import { ANGLE } from './quantities/angle';
import { LENGTH } from './quantities/length';
import { MASS } from './quantities/mass';
import { TEMPERATURE } from './quantities/temperature';
import { getUnit } from './unit';

const formatter = createDisplayFormatter({ decimals: 4, numberFormat: 'dot' });
const footInch = getUnit(LENGTH, 'foot-inch');

it.each([
  ['70', '70 kg', getUnit(MASS, 'kilogram')],
  ['-40', '−40 °C', getUnit(TEMPERATURE, 'celsius')],
  ['57.3', '57.3°', getUnit(ANGLE, 'degree')],
  ['12.345', '12° 20′ 42″', getUnit(ANGLE, 'degree-minute-second')],
  ['-0.5', '−0° 30′ 0″', getUnit(ANGLE, 'degree-minute-second')],
  ['5.75', '5 ft 9 in', footInch],
  ['5.123456', '5 ft 1.4815 in', footInch],
  ['5.9999999', '6 ft 0 in', footInch],
  ['5280', '5,280 ft 0 in', footInch],
  ['0', '0 ft 0 in', footInch],
  ['1e-12', '0 ft 1.2E−11 in', footInch],
  ['1.23456789e30', '1.2346E30 ft 0 in', footInch],
])('formats %s as "%s"', (value, expected, unit) => {
  expect(formatMeasurement(new Decimal(value), unit, formatter)).toBe(expected);
});

it('rounds the last part to maxDecimals', () => {
  expect(formatMeasurement(new Decimal('5.99'), footInch, formatter, 0)).toBe('6 ft 0 in');
});

it('takes the minus sign and the separators from the formatter', () => {
  const clipboardFormatter = createClipboardFormatter({ decimals: 4, numberFormat: 'comma' });
  expect(formatMeasurement(new Decimal('-0.125'), footInch, clipboardFormatter)).toBe(
    '-0 ft 1,5 in',
  );
});
