import { defineUnit } from '../defineUnit';
import type { Quantity } from '../unit';

/** Base unit: tesla. */
export const MAGNETIC_FIELD: Quantity = {
  id: 'magnetic-field',
  name: 'Magnetic field',
  example: { value: '1', fromUnitId: 'tesla', toUnitId: 'gauss' },
  isSigned: true,
  units: [
    defineUnit('Nanotesla', 'nT', '1e-9'),
    defineUnit('Microtesla', 'µT', '1e-6'),
    defineUnit('Millitesla', 'mT', '1e-3'),
    defineUnit('Tesla', 'T', 1),
    defineUnit('Gauss', 'G', '1e-4'),
  ],
};
