import { makeOptional } from '@/components/form/field';
import { createChoiceField } from '@/components/form/fields/choiceField';
import { createNumberField } from '@/components/form/fields/numberFields';
import { createQuantityField } from '@/components/form/fields/quantityField';
import { ToolForm } from '@/components/form/ToolForm';
import { createMode } from '@/components/form/toolMode';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { calculateOdometerDistance } from '@/lib/fuel/mileage';
import { LENGTH } from '@/lib/units/quantities/length';
import { VOLUME } from '@/lib/units/quantities/volume';
import { getUnit } from '@/lib/units/unit';

import { buildMileageResult } from './fuel/buildMileageResult';
import { createDistanceField, createFuelPriceField } from './fuel/fuelFields';

const MAX_FUEL_CUBIC_METERS = 1000;
const MAX_ODOMETER_READING = 1e7;

// Only edited inputs are saved, so other initial units would change what a saved input means:
// odometer readings that were entered in miles would be read as kilometers.
const fuelFields = {
  fuel: createQuantityField({
    label: 'Fuel used',
    quantity: VOLUME,
    unitIds: ['liter', 'us-gallon', 'uk-gallon'],
    initialValue: '10',
    initialUnitId: 'us-gallon',
    greaterThan: 0,
    max: MAX_FUEL_CUBIC_METERS,
  }),
  price: makeOptional(createFuelPriceField({ initialUnitId: 'per-us-gallon' })),
};

function createReadingField(label: string, initialValue: string) {
  return createNumberField({
    label,
    initialValue,
    min: 0,
    max: MAX_ODOMETER_READING,
    width: 'half',
  });
}

const modes = [
  createMode({
    id: 'distance',
    label: 'Trip distance',
    fields: {
      distance: createDistanceField({ initialValue: '300', initialUnitId: 'mile' }),
      ...fuelFields,
    },
    buildResult: buildMileageResult,
  }),
  createMode({
    id: 'odometer',
    label: 'Odometer',
    fields: {
      startReading: createReadingField('Start reading', '42000'),
      endReading: createReadingField('End reading', '42300'),
      odometerUnitId: createChoiceField({
        label: 'Odometer unit',
        options: [
          { value: 'mile', label: 'Miles' },
          { value: 'kilometer', label: 'Kilometers' },
        ],
      }),
      ...fuelFields,
    },
    buildResult({ startReading, endReading, odometerUnitId, fuel, price }, formatter) {
      const unit = getUnit(LENGTH, odometerUnitId);
      const distance = calculateOdometerDistance(startReading, endReading, unit);
      return buildMileageResult({ distance, fuel, price }, formatter);
    },
  }),
];

export default function MileageScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={modes} />;
}
