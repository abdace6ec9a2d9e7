import { defineUnit } from '../defineUnit';
import type { Quantity } from '../unit';

/** Base unit: farad. */
export const CAPACITANCE: Quantity = {
  id: 'capacitance',
  name: 'Capacitance',
  example: { value: '1', fromUnitId: 'microfarad', toUnitId: 'nanofarad' },
  units: [
    defineUnit('Picofarad', 'pF', '1e-12'),
    defineUnit('Nanofarad', 'nF', '1e-9'),
    defineUnit('Microfarad', 'µF', '1e-6'),
    defineUnit('Millifarad', 'mF', '1e-3'),
    defineUnit('Farad', 'F', 1),
  ],
};
