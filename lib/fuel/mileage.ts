import { roundToCents } from '@/lib/finance/money';
import { InputError } from '@/lib/InputError';
import type { Decimal } from '@/lib/number/decimal';
import { LITER } from '@/lib/units/factors';
import type { Measurement } from '@/lib/units/measurement';
import type { Unit } from '@/lib/units/unit';

export type FuelUsage = { distance: Measurement; fuel: Measurement };

export function calculateOdometerDistance(
  startReading: Decimal,
  endReading: Decimal,
  unit: Unit,
): Measurement {
  if (endReading.lessThanOrEqualTo(startReading)) {
    throw new InputError('The end reading must be higher than the start reading', 'endReading');
  }
  const value = endReading.minus(startReading);
  return { value, unit, baseValue: unit.convertToBase(value) };
}

export function calculateKilometersPerLiter({ distance, fuel }: FuelUsage): Decimal {
  const kilometers = distance.baseValue.dividedBy(1000);
  return kilometers.dividedBy(fuel.baseValue.dividedBy(LITER));
}

/** `costPerDistance` is per unit of `distance`. */
export function calculateUsageCost({ distance, fuel }: FuelUsage, price: Measurement) {
  const exactCost = fuel.baseValue.dividedBy(LITER).times(price.baseValue);
  return { cost: roundToCents(exactCost), costPerDistance: exactCost.dividedBy(distance.value) };
}
