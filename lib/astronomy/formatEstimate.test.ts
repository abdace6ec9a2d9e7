import { Decimal } from '@/lib/number/decimal';
import { createDisplayFormatter } from '@/lib/number/numberFormatter';
import { MASS } from '@/lib/units/quantities/mass';
import { getUnit } from '@/lib/units/unit';

import { formatEstimatedDuration, formatEstimateInUnit } from './formatEstimate';

const formatter = createDisplayFormatter({ decimals: 10, numberFormat: 'dot' });

it.each([
  ['26.53', 'pound', '58.5 lb'],
  ['26.53', 'stone-pound', '4 st 2 lb'],
  ['0.2', 'stone-pound', '0 st 0.4 lb'],
])('formats %s kg in the unit %s as %s', (kilograms, unitId, expected) => {
  const actual = formatEstimateInUnit(new Decimal(kilograms), getUnit(MASS, unitId), formatter);
  expect(actual).toBe(expected);
});

it.each([
  [119, '119 s'],
  [120, '2 min'],
  [86_164, '23.9 h'],
  [31_557_600, '365 days'],
  [63_115_200, '2 years'],
])('formats %d seconds as %s', (seconds, expected) => {
  expect(formatEstimatedDuration(new Decimal(seconds), formatter)).toBe(expected);
});
