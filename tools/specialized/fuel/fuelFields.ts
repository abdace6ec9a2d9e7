import {
  createQuantityField,
  type QuantityFieldOptions,
} from '@/components/form/fields/quantityField';
import { FUEL_PRICE } from '@/lib/fuel/fuelPrice';
import { LENGTH } from '@/lib/units/quantities/length';

type FuelFieldOptions = Pick<
  QuantityFieldOptions,
  'initialValue' | 'initialUnitId' | 'usInitialInput' | 'width'
>;

const MAX_DISTANCE_METERS = 1e10;
const MAX_PRICE_PER_LITER = 1e7;

export function createDistanceField(options: FuelFieldOptions) {
  return createQuantityField({
    label: 'Distance',
    quantity: LENGTH,
    unitIds: ['kilometer', 'mile'],
    greaterThan: 0,
    max: MAX_DISTANCE_METERS,
    ...options,
  });
}

/** Unlike a money field, it does not round to cents: pump prices have three decimals. */
export function createFuelPriceField(options: FuelFieldOptions) {
  return createQuantityField({
    label: 'Fuel price',
    quantity: FUEL_PRICE,
    min: 0,
    max: MAX_PRICE_PER_LITER,
    ...options,
  });
}
