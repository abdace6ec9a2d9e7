import { defineUnit } from '../defineUnit';
import { HOUR } from '../factors';
import type { Quantity } from '../unit';

/** Base unit: coulomb. */
export const CHARGE: Quantity = {
  id: 'charge',
  name: 'Charge',
  example: { value: '1', fromUnitId: 'milliampere-hour', toUnitId: 'coulomb' },
  isSigned: true,
  units: [
    defineUnit('Milliampere-hour', 'mAh', HOUR.div(1000), ['milliamp hour']),
    defineUnit('Ampere-hour', 'Ah', HOUR, ['amp hour']),
    defineUnit('Nanocoulomb', 'nC', '1e-9'),
    defineUnit('Microcoulomb', 'µC', '1e-6'),
    defineUnit('Millicoulomb', 'mC', '1e-3'),
    defineUnit('Coulomb', 'C', 1),
  ],
};
