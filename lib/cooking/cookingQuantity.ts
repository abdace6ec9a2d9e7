import { InputError } from '@/lib/InputError';
import { Decimal } from '@/lib/number/decimal';
import { defineUnit } from '@/lib/units/defineUnit';
import { UK_GALLON } from '@/lib/units/factors';
import { MASS } from '@/lib/units/quantities/mass';
import { VOLUME } from '@/lib/units/quantities/volume';
import { getUnit, type Quantity, type Unit } from '@/lib/units/unit';

import { US_CUP, type Ingredient } from './ingredients';

const UK_CUP = UK_GALLON.div(16);

function getVolumeUnits(unitIds: readonly string[]): Unit[] {
  return unitIds.map((unitId) => getUnit(VOLUME, unitId));
}

const COMMON_VOLUME_UNITS = getVolumeUnits([
  'us-cup',
  'us-tablespoon',
  'us-teaspoon',
  'milliliter',
]);

const OTHER_VOLUME_UNITS = [
  ...getVolumeUnits([
    'metric-cup',
    'metric-tablespoon',
    'metric-teaspoon',
    'australian-tablespoon',
    'deciliter',
    'liter',
    'us-fluid-ounce',
    'us-pint',
    'us-quart',
    'us-gallon',
    'uk-fluid-ounce',
    'uk-pint',
  ]),
  defineUnit('UK imperial cup', 'UK cup', UK_CUP, ['imperial cup']),
  defineUnit('UK imperial tablespoon', 'UK tbsp', UK_CUP.div(16), ['imperial tablespoon']),
  defineUnit('UK imperial teaspoon', 'UK tsp', UK_CUP.div(48), ['imperial teaspoon']),
];

/** Expresses each weight unit as the volume that it takes up of `ingredient`. */
function createWeightUnits({ gramsPerUsCup }: Ingredient): Unit[] {
  const kilogramsPerCup = Decimal.div(gramsPerUsCup, 1000);
  return ['gram', 'kilogram', 'ounce', 'pound'].map((unitId) => {
    const unit = getUnit(MASS, unitId);
    return {
      ...unit,
      convertToBase: (value) => unit.convertToBase(value).times(US_CUP).div(kilogramsPerCup),
      convertFromBase: (volume) => unit.convertFromBase(volume.times(kilogramsPerCup).div(US_CUP)),
    };
  });
}

function rejectNegativeValues(unit: Unit): Unit {
  return {
    ...unit,
    convertToBase(value) {
      if (value.lessThan(0)) throw new InputError('Enter an amount of 0 or more');
      return unit.convertToBase(value);
    },
  };
}

/** Kitchen volumes and weights of one ingredient. Base unit: cubic meter. */
export function createCookingQuantity(ingredient: Ingredient): Quantity {
  const units = [...COMMON_VOLUME_UNITS, ...createWeightUnits(ingredient), ...OTHER_VOLUME_UNITS];
  return {
    id: 'cooking',
    name: ingredient.name,
    example: { value: '1', fromUnitId: 'us-cup', toUnitId: 'milliliter' },
    units: units.map(rejectNegativeValues),
  };
}
