import { defineCompoundUnit, defineUnit } from '../defineUnit';
import { DAY, HOUR, MINUTE } from '../factors';
import type { Quantity } from '../unit';

const GREGORIAN_YEAR = DAY.times('365.2425');

const second = defineUnit('Second', 's', 1, ['sec']);
const minute = defineUnit('Minute', 'min', MINUTE);
const hour = defineUnit('Hour', 'h', HOUR, ['hr']);

/** Base unit: second. */
export const TIME: Quantity = {
  id: 'time',
  name: 'Time',
  example: { value: '1', fromUnitId: 'week', toUnitId: 'hour' },
  units: [
    second,
    minute,
    hour,
    defineCompoundUnit(
      'hour-minute-second',
      'Hours, minutes, seconds',
      [hour, minute, second],
      ['hms'],
    ),
    defineUnit('Day', 'd', DAY),
    defineUnit('Week', 'wk', DAY.times(7)),
    defineUnit('Fortnight', 'fn', DAY.times(14)),
    defineUnit('Average month', 'mo', GREGORIAN_YEAR.div(12), ['month']),
    defineUnit('Average year', 'yr', GREGORIAN_YEAR, ['year', 'y']),
    defineUnit('Year of 365 days', 'common yr', DAY.times(365), ['common year']),
    defineUnit('Decade', 'decade', GREGORIAN_YEAR.times(10)),
    defineUnit('Century', 'century', GREGORIAN_YEAR.times(100), ['centuries']),
    defineUnit('Millisecond', 'ms', '1e-3', ['msec']),
    defineUnit('Microsecond', 'µs', '1e-6'),
    defineUnit('Nanosecond', 'ns', '1e-9'),
    defineUnit('Picosecond', 'ps', '1e-12'),
  ],
};
