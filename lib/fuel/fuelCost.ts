import { splitAmount } from '@/lib/finance/shares';
import { LITER } from '@/lib/units/factors';
import type { Measurement } from '@/lib/units/measurement';

import { calculateUsageCost, type FuelUsage } from './mileage';
import { getPriceVolumeUnit } from './resultUnits';

type Trip = {
  /** One way. */
  distance: Measurement;
  economy: Measurement;
  price: Measurement;
  isRoundTrip: boolean;
  personCount: number;
};

/** The fuel is in the volume unit that `price` refers to. */
function calculateTripUsage({ distance, economy, price, isRoundTrip }: Trip): FuelUsage {
  const legCount = isRoundTrip ? 2 : 1;
  const meters = distance.baseValue.times(legCount);
  const liters = meters.dividedBy(1000).dividedBy(economy.baseValue);
  const cubicMeters = liters.times(LITER);
  const volumeUnit = getPriceVolumeUnit(price.unit);
  return {
    distance: { value: distance.value.times(legCount), unit: distance.unit, baseValue: meters },
    fuel: {
      value: volumeUnit.convertFromBase(cubicMeters),
      unit: volumeUnit,
      baseValue: cubicMeters,
    },
  };
}

export function calculateFuelCost(trip: Trip) {
  const usage = calculateTripUsage(trip);
  const { cost, costPerDistance } = calculateUsageCost(usage, trip.price);
  return { ...usage, cost, costPerDistance, shares: splitAmount(cost, trip.personCount) };
}
