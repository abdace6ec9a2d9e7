import { defineUnit } from '../defineUnit';
import { POUND_FORCE, SQUARE_FOOT } from '../factors';
import type { Quantity } from '../unit';

/** Base unit: pascal-second. */
export const VISCOSITY: Quantity = {
  id: 'viscosity',
  name: 'Viscosity',
  example: { value: '1', fromUnitId: 'centipoise', toUnitId: 'pascal-second' },
  units: [
    defineUnit('Pascal-second', 'Pa·s', 1),
    defineUnit('Millipascal-second', 'mPa·s', '1e-3'),
    defineUnit('Poise', 'P', '1e-1'),
    defineUnit('Centipoise', 'cP', '1e-3'),
    defineUnit('Pound-force second per square foot', 'lbf·s/ft²', POUND_FORCE.div(SQUARE_FOOT)),
  ],
};
