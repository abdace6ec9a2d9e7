import { FUEL_ECONOMY } from '@/lib/units/quantities/fuelEconomy';
import { VOLUME } from '@/lib/units/quantities/volume';
import { getUnit, type Unit } from '@/lib/units/unit';

const VOLUME_UNIT_IDS: Record<string, string> = {
  'per-liter': 'liter',
  'per-us-gallon': 'us-gallon',
  'per-uk-gallon': 'uk-gallon',
};

/** Returns the volume that a unit of FUEL_PRICE refers to. */
export function getPriceVolumeUnit(priceUnit: Unit): Unit {
  return getUnit(VOLUME, VOLUME_UNIT_IDS[priceUnit.id]);
}

/** Returns the customary economy unit. Miles with liters is the British combination, hence UK mpg. */
export function selectEconomyUnit(distanceUnit: Unit, volumeUnit: Unit): Unit {
  if (distanceUnit.id !== 'mile') return getUnit(FUEL_ECONOMY, 'liter-per-100-kilometers');
  return getUnit(
    FUEL_ECONOMY,
    volumeUnit.id === 'us-gallon' ? 'mile-per-us-gallon' : 'mile-per-uk-gallon',
  );
}
