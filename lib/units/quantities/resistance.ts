import { defineUnit } from '../defineUnit';
import type { Quantity } from '../unit';

/** Base unit: ohm. */
export const RESISTANCE: Quantity = {
  id: 'resistance',
  name: 'Resistance',
  example: { value: '1', fromUnitId: 'kiloohm', toUnitId: 'ohm' },
  units: [
    defineUnit('Microohm', 'µΩ', '1e-6'),
    defineUnit('Milliohm', 'mΩ', '1e-3'),
    defineUnit('Ohm', 'Ω', 1),
    defineUnit('Kiloohm', 'kΩ', '1e3', ['kilohm']),
    defineUnit('Megaohm', 'MΩ', '1e6', ['megohm']),
    defineUnit('Gigaohm', 'GΩ', '1e9'),
  ],
};
