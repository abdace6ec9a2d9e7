import { Decimal } from '@/lib/number/decimal';

import { defineUnit } from '../defineUnit';
import {
  FOOT,
  INCH,
  KILOMETER_PER_HOUR,
  KNOT,
  MILE_PER_HOUR,
  MINUTE,
  SPEED_OF_LIGHT,
} from '../factors';
import type { Quantity } from '../unit';

/** Base unit: meter per second. */
export const SPEED: Quantity = {
  id: 'speed',
  name: 'Speed',
  example: { value: '100', fromUnitId: 'kilometer-per-hour', toUnitId: 'mile-per-hour' },
  units: [
    defineUnit('Kilometer per hour', 'km/h', KILOMETER_PER_HOUR, ['kph', 'kmh', 'kmph', 'km/hr']),
    defineUnit('Mile per hour', 'mph', MILE_PER_HOUR, ['mi/h']),
    defineUnit('Meter per second', 'm/s', 1, ['mps']),
    defineUnit('Foot per second', 'ft/s', FOOT, ['fps']),
    defineUnit('Knot', 'kn', KNOT, ['kt']),
    defineUnit('Millimeter per second', 'mm/s', '1e-3'),
    defineUnit('Centimeter per second', 'cm/s', '1e-2'),
    defineUnit('Meter per minute', 'm/min', Decimal.div(1, MINUTE)),
    defineUnit('Kilometer per second', 'km/s', '1e3'),
    defineUnit('Inch per second', 'in/s', INCH, ['ips']),
    defineUnit('Foot per minute', 'ft/min', FOOT.div(MINUTE), ['fpm']),
    defineUnit('Speed of light', 'c', SPEED_OF_LIGHT),
  ],
};
