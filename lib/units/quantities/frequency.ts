import { Decimal, PI } from '@/lib/number/decimal';

import { defineUnit } from '../defineUnit';
import { MINUTE } from '../factors';
import type { Quantity } from '../unit';

/** Base unit: hertz. */
export const FREQUENCY: Quantity = {
  id: 'frequency',
  name: 'Frequency',
  example: { value: '50', fromUnitId: 'hertz', toUnitId: 'revolution-per-minute' },
  units: [
    defineUnit('Hertz', 'Hz', 1),
    defineUnit('Kilohertz', 'kHz', '1e3'),
    defineUnit('Megahertz', 'MHz', '1e6'),
    defineUnit('Gigahertz', 'GHz', '1e9'),
    defineUnit('Terahertz', 'THz', '1e12'),
    defineUnit('Revolution per minute', 'rpm', Decimal.div(1, MINUTE)),
    defineUnit('Radian per second', 'rad/s', Decimal.div(1, PI.times(2))),
    defineUnit('Degree per second', 'deg/s', Decimal.div(1, 360), ['°/s']),
  ],
};
