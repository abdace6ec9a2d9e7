import { Decimal } from '@/lib/number/decimal';

import { defineUnit } from '../defineUnit';
import { SQUARE_FOOT } from '../factors';
import type { Quantity } from '../unit';

/** Base unit: lux. */
export const ILLUMINANCE: Quantity = {
  id: 'illuminance',
  name: 'Illuminance',
  example: { value: '1', fromUnitId: 'foot-candle', toUnitId: 'lux' },
  units: [
    defineUnit('Lux', 'lx', 1),
    defineUnit('Kilolux', 'klx', '1e3'),
    defineUnit('Foot-candle', 'fc', Decimal.div(1, SQUARE_FOOT), ['footcandle']),
    defineUnit('Phot', 'ph', '1e4'),
  ],
};
