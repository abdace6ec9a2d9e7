import { Decimal, PI } from '@/lib/number/decimal';

import { defineCompoundUnit, defineUnit } from '../defineUnit';
import type { Quantity } from '../unit';

const TURN = new Decimal(360);
const RADIAN = Decimal.div(180, PI);

const degree = defineUnit('Degree', '°', 1, ['deg']);
const arcminute = defineUnit('Arcminute', '′', Decimal.div(1, 60), [
  'arcmin',
  'arc minute',
  'minute',
  'min',
  "'",
]);
const arcsecond = defineUnit('Arcsecond', '″', Decimal.div(1, 3600), [
  'arcsec',
  'arc second',
  'second',
  'sec',
  '"',
]);

/** Base unit: degree. */
export const ANGLE: Quantity = {
  id: 'angle',
  name: 'Angle',
  example: { value: '1', fromUnitId: 'radian', toUnitId: 'degree' },
  isSigned: true,
  units: [
    degree,
    defineUnit('Radian', 'rad', RADIAN),
    defineCompoundUnit(
      'degree-minute-second',
      'Degrees, minutes, seconds',
      [degree, arcminute, arcsecond],
      ['dms'],
    ),
    arcminute,
    arcsecond,
    defineUnit('Gradian', 'gon', TURN.div(400), ['grad']),
    defineUnit('Turn', 'tr', TURN, ['revolution', 'rev']),
    defineUnit('Milliradian', 'mrad', RADIAN.div(1000)),
    defineUnit('NATO mil', 'mil', TURN.div(6400)),
  ],
};
