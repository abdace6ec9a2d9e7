import { defineUnit } from '../defineUnit';
import type { Quantity } from '../unit';

/** Base unit: sievert. */
export const RADIATION_DOSE: Quantity = {
  id: 'radiation-dose',
  name: 'Radiation dose',
  example: { value: '1', fromUnitId: 'millisievert', toUnitId: 'millirem' },
  units: [
    defineUnit('Microsievert', 'µSv', '1e-6'),
    defineUnit('Millisievert', 'mSv', '1e-3'),
    defineUnit('Sievert', 'Sv', 1),
    defineUnit('Millirem', 'mrem', '1e-5'),
    defineUnit('Rem', 'rem', '1e-2'),
  ],
};
