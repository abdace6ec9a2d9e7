import { defineUnit } from '../defineUnit';
import { FOOT, INCH, KILOMETER_PER_HOUR, KNOT, MILE_PER_HOUR, STANDARD_GRAVITY } from '../factors';
import type { Quantity } from '../unit';

/** Base unit: meter per second squared. */
export const ACCELERATION: Quantity = {
  id: 'acceleration',
  name: 'Acceleration',
  example: { value: '1', fromUnitId: 'standard-gravity', toUnitId: 'meter-per-second-squared' },
  isSigned: true,
  units: [
    defineUnit('Meter per second squared', 'm/s²', 1),
    defineUnit('Standard gravity', 'g', STANDARD_GRAVITY, ['g-force', 'gravity']),
    defineUnit('Foot per second squared', 'ft/s²', FOOT),
    defineUnit('Inch per second squared', 'in/s²', INCH),
    defineUnit('Millimeter per second squared', 'mm/s²', '1e-3'),
    defineUnit('Gal', 'Gal', '1e-2', ['galileo', 'cm/s2']),
    defineUnit('Kilometer per hour per second', 'km/h/s', KILOMETER_PER_HOUR, ['kph/s']),
    defineUnit('Mile per hour per second', 'mph/s', MILE_PER_HOUR),
    defineUnit('Knot per second', 'kn/s', KNOT),
  ],
};
