import { defineUnit } from '../defineUnit';
import type { Quantity } from '../unit';

/** Base unit: ampere. */
export const CURRENT: Quantity = {
  id: 'current',
  name: 'Current',
  example: { value: '1', fromUnitId: 'ampere', toUnitId: 'milliampere' },
  isSigned: true,
  units: [
    defineUnit('Nanoampere', 'nA', '1e-9', ['nanoamp']),
    defineUnit('Microampere', 'µA', '1e-6', ['microamp']),
    defineUnit('Milliampere', 'mA', '1e-3', ['milliamp']),
    defineUnit('Ampere', 'A', 1, ['amp']),
    defineUnit('Kiloampere', 'kA', '1e3', ['kiloamp']),
  ],
};
