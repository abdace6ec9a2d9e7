import * as v from 'valibot';

import type { Field } from '@/components/form/field';
import { createChoiceField } from '@/components/form/fields/choiceField';
import { createQuantityField } from '@/components/form/fields/quantityField';
import type { Sex } from '@/lib/health/sex';
import { InputError } from '@/lib/InputError';
import type { Measurement } from '@/lib/units/measurement';
import { LENGTH } from '@/lib/units/quantities/length';
import { MASS } from '@/lib/units/quantities/mass';

const DECIMAL_FRACTION_PATTERN = /[.,]\d*[1-9]/;

const partTextsSchema = v.object({ texts: v.array(v.string()) });

export const sexField = createChoiceField<Sex>({
  label: 'Sex',
  options: [
    { value: 'male', label: 'Man' },
    { value: 'female', label: 'Woman' },
  ],
});

/** Rejects decimals in the first part of a compound unit: 5.11 ft usually means 5 ft 11 in. */
function rejectDecimalFirstPart(field: Field<Measurement>, message: string): Field<Measurement> {
  return {
    ...field,
    parse(savedInput, formatter) {
      const measurement = field.parse(savedInput, formatter);
      const [firstText = ''] = v.is(partTextsSchema, savedInput) ? savedInput.texts : [];
      if (measurement.unit.parts && DECIMAL_FRACTION_PATTERN.test(firstText)) {
        throw new InputError(message);
      }
      return measurement;
    },
  };
}

export function createHeightField(example: { centimeters: string; feet: string; inches: string }) {
  const field = createQuantityField({
    label: 'Height',
    quantity: LENGTH,
    unitIds: ['centimeter', 'meter', 'foot-inch', 'inch'],
    initialValue: example.centimeters,
    initialUnitId: 'centimeter',
    usInitialInput: { texts: [example.feet, example.inches], unitId: 'foot-inch' },
    min: '0.5',
    max: '2.72',
  });
  return rejectDecimalFirstPart(field, 'Enter whole feet, then the inches in the second box');
}

/** Without an example, the field starts empty. */
export function createWeightField(example = { kilograms: '', pounds: '' }) {
  const field = createQuantityField({
    label: 'Weight',
    quantity: MASS,
    unitIds: ['kilogram', 'pound', 'stone-pound'],
    initialValue: example.kilograms,
    initialUnitId: 'kilogram',
    usInitialInput: { texts: [example.pounds], unitId: 'pound' },
    min: 2,
    max: 650,
  });
  return rejectDecimalFirstPart(field, 'Enter whole stones, then the pounds in the second box');
}

export function createGirthField(label: string, example: { centimeters: string; inches: string }) {
  return createQuantityField({
    label,
    quantity: LENGTH,
    unitIds: ['centimeter', 'inch'],
    initialValue: example.centimeters,
    initialUnitId: 'centimeter',
    usInitialInput: { texts: [example.inches], unitId: 'inch' },
    min: '0.2',
    max: 3,
    width: 'half',
  });
}
