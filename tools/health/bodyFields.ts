import { createQuantityField } from '@/components/form/fields/quantityField';
import { LENGTH } from '@/lib/units/quantities/length';
import { MASS } from '@/lib/units/quantities/mass';

export const heightField = createQuantityField({
  label: 'Height',
  quantity: LENGTH,
  unitIds: ['centimeter', 'meter', 'foot-inch', 'inch'],
  initialValue: '175',
  initialUnitId: 'centimeter',
  usInitialInput: { texts: ['5', '9'], unitId: 'foot-inch' },
  min: '0.5',
  max: '2.72',
});

export const weightField = createQuantityField({
  label: 'Weight',
  quantity: MASS,
  unitIds: ['kilogram', 'pound', 'stone-pound'],
  initialValue: '70',
  initialUnitId: 'kilogram',
  usInitialInput: { texts: ['155'], unitId: 'pound' },
  min: 2,
  max: 650,
});
