import { defineUnit } from '../defineUnit';
import { DAY, HOUR, MINUTE } from '../factors';
import type { Quantity } from '../unit';

const GREGORIAN_YEAR = DAY.times('365.2425');

/** Base unit: second. */
export const TIME: Quantity = {
  id: 'time',
  name: 'Time',
  example: { value: '1', fromUnitId: 'week', toUnitId: 'hour' },
  units: [
    defineUnit('Second', 's', 1, ['sec']),
    defineUnit('Minute', 'min', MINUTE),
    defineUnit('Hour', 'h', HOUR, ['hr']),
    defineUnit('Day', 'd', DAY),
    defineUnit('Week', 'wk', DAY.times(7)),
    defineUnit('Fortnight', 'fn', DAY.times(14)),
    defineUnit('Average month', 'mo', GREGORIAN_YEAR.div(12), ['month']),
    defineUnit('Average year', 'yr', GREGORIAN_YEAR, ['year', 'y']),
    defineUnit('Year of 365 days', 'common yr', DAY.times(365), ['common year']),
    defineUnit('Decade', 'dec', GREGORIAN_YEAR.times(10)),
    defineUnit('Century', 'cent', GREGORIAN_YEAR.times(100), ['centuries']),
    defineUnit('Millisecond', 'ms', '1e-3', ['msec']),
    defineUnit('Microsecond', 'µs', '1e-6'),
    defineUnit('Nanosecond', 'ns', '1e-9'),
    defineUnit('Picosecond', 'ps', '1e-12'),
  ],
};
