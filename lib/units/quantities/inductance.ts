import { defineUnit } from '../defineUnit';
import type { Quantity } from '../unit';

/** Base unit: henry. */
export const INDUCTANCE: Quantity = {
  id: 'inductance',
  name: 'Inductance',
  example: { value: '1', fromUnitId: 'millihenry', toUnitId: 'microhenry' },
  units: [
    defineUnit('Nanohenry', 'nH', '1e-9', ['nanohenries']),
    defineUnit('Microhenry', 'µH', '1e-6', ['microhenries']),
    defineUnit('Millihenry', 'mH', '1e-3', ['millihenries']),
    defineUnit('Henry', 'H', 1, ['henries']),
  ],
};
