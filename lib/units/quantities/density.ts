import { defineUnit } from '../defineUnit';
import { CUBIC_FOOT, CUBIC_INCH, POUND, SLUG, US_GALLON } from '../factors';
import type { Quantity } from '../unit';

/** Base unit: kilogram per cubic meter. */
export const DENSITY: Quantity = {
  id: 'density',
  name: 'Density',
  example: {
    value: '1',
    fromUnitId: 'gram-per-cubic-centimeter',
    toUnitId: 'pound-per-cubic-foot',
  },
  units: [
    defineUnit('Kilogram per cubic meter', 'kg/m³', 1),
    defineUnit('Gram per cubic centimeter', 'g/cm³', '1e3', ['g/cc', 'g/mL']),
    defineUnit('Kilogram per liter', 'kg/L', '1e3'),
    defineUnit('Gram per liter', 'g/L', 1),
    defineUnit('Milligram per liter', 'mg/L', '1e-3'),
    defineUnit('Pound per cubic foot', 'lb/ft³', POUND.div(CUBIC_FOOT), ['pcf']),
    defineUnit('Pound per cubic inch', 'lb/in³', POUND.div(CUBIC_INCH)),
    defineUnit('Pound per US gallon', 'lb/US gal', POUND.div(US_GALLON), ['lb/gal', 'ppg']),
    defineUnit('Slug per cubic foot', 'slug/ft³', SLUG.div(CUBIC_FOOT)),
  ],
};
