import { defineUnit } from '@/lib/units/defineUnit';
import { LITER, UK_GALLON, US_GALLON } from '@/lib/units/factors';
import type { Quantity } from '@/lib/units/unit';

/** Base unit: price per liter, in any currency. */
export const FUEL_PRICE: Quantity = {
  id: 'fuel-price',
  name: 'Fuel price',
  example: { value: '1.80', fromUnitId: 'per-liter', toUnitId: 'per-us-gallon' },
  units: [
    defineUnit('Per liter', 'per L', 1),
    defineUnit('Per US gallon', 'per US gal', LITER.div(US_GALLON)),
    defineUnit('Per UK gallon', 'per UK gal', LITER.div(UK_GALLON)),
  ],
};
