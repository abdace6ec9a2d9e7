import { createChoiceField } from '@/components/form/fields/choiceField';
import { createQuantityField } from '@/components/form/fields/quantityField';
import type { Sex } from '@/lib/health/sex';
import { LENGTH } from '@/lib/units/quantities/length';
import { MASS } from '@/lib/units/quantities/mass';

export const sexField = createChoiceField<Sex>({
  label: 'Sex',
  options: [
    { value: 'male', label: 'Man' },
    { value: 'female', label: 'Woman' },
  ],
});

export function createHeightField(example: { centimeters: string; feet: string; inches: string }) {
  return createQuantityField({
    label: 'Height',
    quantity: LENGTH,
    unitIds: ['centimeter', 'meter', 'foot-inch', 'inch'],
    initialValue: example.centimeters,
    initialUnitId: 'centimeter',
    usInitialInput: { texts: [example.feet, example.inches], unitId: 'foot-inch' },
    min: '0.5',
    max: '2.72',
  });
}

/** Without an example, the field starts empty. */
export function createWeightField(example = { kilograms: '', pounds: '' }) {
  return createQuantityField({
    label: 'Weight',
    quantity: MASS,
    unitIds: ['kilogram', 'pound', 'stone-pound'],
    initialValue: example.kilograms,
    initialUnitId: 'kilogram',
    usInitialInput: { texts: [example.pounds], unitId: 'pound' },
    min: 2,
    max: 650,
  });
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
