import { PI } from '@/lib/number/decimal';

import { defineUnit } from '../defineUnit';
import { ACRE, INCH, MILE, SQUARE_FOOT, SQUARE_INCH, YARD } from '../factors';
import type { Quantity } from '../unit';

/** Base unit: square meter. */
export const AREA: Quantity = {
  id: 'area',
  name: 'Area',
  example: { value: '1', fromUnitId: 'square-meter', toUnitId: 'square-foot' },
  units: [
    defineUnit('Square millimeter', 'mm²', '1e-6', ['sq mm']),
    defineUnit('Square centimeter', 'cm²', '1e-4', ['sq cm']),
    defineUnit('Square meter', 'm²', 1, ['sq m', 'sqm']),
    defineUnit('Hectare', 'ha', '1e4'),
    defineUnit('Square kilometer', 'km²', '1e6', ['sq km']),
    defineUnit('Square inch', 'in²', SQUARE_INCH, ['sq in']),
    defineUnit('Square foot', 'ft²', SQUARE_FOOT, ['sq ft', 'sqft', 'sq feet']),
    defineUnit('Square yard', 'yd²', YARD.pow(2), ['sq yd']),
    defineUnit('Acre', 'ac', ACRE),
    defineUnit('Square mile', 'mi²', MILE.pow(2), ['sq mi', 'sq mile']),
    defineUnit('Square decimeter', 'dm²', '1e-2', ['sq dm']),
    defineUnit('Are', 'a', 100),
    defineUnit('Circular mil', 'cmil', INCH.div(1000).pow(2).times(PI).div(4)),
  ],
};
