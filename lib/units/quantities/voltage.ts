import { defineUnit } from '../defineUnit';
import type { Quantity } from '../unit';

/** Base unit: volt. */
export const VOLTAGE: Quantity = {
  id: 'voltage',
  name: 'Voltage',
  example: { value: '1', fromUnitId: 'volt', toUnitId: 'millivolt' },
  isSigned: true,
  units: [
    defineUnit('Microvolt', 'µV', '1e-6'),
    defineUnit('Millivolt', 'mV', '1e-3'),
    defineUnit('Volt', 'V', 1),
    defineUnit('Kilovolt', 'kV', '1e3'),
    defineUnit('Megavolt', 'MV', '1e6'),
  ],
};
