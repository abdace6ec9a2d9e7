import { defineUnit } from '../defineUnit';
import { FOOT_POUND, INCH, KILOGRAM_FORCE, POUND_FORCE } from '../factors';
import type { Quantity } from '../unit';

/** Base unit: newton-meter. */
export const TORQUE: Quantity = {
  id: 'torque',
  name: 'Torque',
  example: { value: '100', fromUnitId: 'pound-force-foot', toUnitId: 'newton-meter' },
  isSigned: true,
  units: [
    defineUnit('Newton-meter', 'N·m', 1, ['Nm']),
    defineUnit('Pound-force foot', 'lbf·ft', FOOT_POUND, [
      'lb ft',
      'ft lb',
      'ft lbf',
      'ftlb',
      'foot pound',
    ]),
    defineUnit('Pound-force inch', 'lbf·in', POUND_FORCE.times(INCH), [
      'lb-in',
      'in-lb',
      'in lbf',
      'inch pound',
    ]),
    defineUnit('Kilogram-force meter', 'kgf·m', KILOGRAM_FORCE, ['kgm', 'kg m']),
    defineUnit('Newton-millimeter', 'N·mm', '1e-3', ['Nmm']),
    defineUnit('Newton-centimeter', 'N·cm', '1e-2', ['Ncm']),
    defineUnit('Kilonewton-meter', 'kN·m', '1e3', ['kNm']),
    defineUnit('Dyne-centimeter', 'dyn·cm', '1e-7'),
    defineUnit('Gram-force centimeter', 'gf·cm', KILOGRAM_FORCE.times('1e-5'), ['gcm']),
    defineUnit('Kilogram-force centimeter', 'kgf·cm', KILOGRAM_FORCE.div(100), ['kgcm', 'kg cm']),
    defineUnit('Ounce-force inch', 'ozf·in', POUND_FORCE.div(16).times(INCH), ['oz-in', 'in-oz']),
  ],
};
