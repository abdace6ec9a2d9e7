import { defineUnit } from '../defineUnit';
import { FOOT, KILOGRAM_FORCE, POUND, POUND_FORCE } from '../factors';
import type { Quantity } from '../unit';

/** Base unit: newton. */
export const FORCE: Quantity = {
  id: 'force',
  name: 'Force',
  example: { value: '1', fromUnitId: 'pound-force', toUnitId: 'newton' },
  isSigned: true,
  units: [
    defineUnit('Newton', 'N', 1),
    defineUnit('Kilonewton', 'kN', '1e3'),
    defineUnit('Kilogram-force', 'kgf', KILOGRAM_FORCE, ['kilopond', 'kp', 'kilogram', 'kg']),
    defineUnit('Pound-force', 'lbf', POUND_FORCE, ['pounds force', 'pound', 'lb']),
    defineUnit('Micronewton', 'µN', '1e-6'),
    defineUnit('Millinewton', 'mN', '1e-3'),
    defineUnit('Meganewton', 'MN', '1e6'),
    defineUnit('Dyne', 'dyn', '1e-5'),
    defineUnit('Gram-force', 'gf', KILOGRAM_FORCE.div(1000)),
    defineUnit('Tonne-force', 'tf', KILOGRAM_FORCE.times(1000)),
    defineUnit('Ounce-force', 'ozf', POUND_FORCE.div(16)),
    defineUnit('Kip', 'kip', POUND_FORCE.times(1000)),
    defineUnit('US ton-force', 'US tonf', POUND_FORCE.times(2000), ['ton force', 'tonf']),
    defineUnit('Poundal', 'pdl', POUND.times(FOOT)),
  ],
};
