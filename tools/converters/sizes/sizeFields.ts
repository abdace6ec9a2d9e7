import { mapField, type Field } from '@/components/form/field';
import { createQuantityField } from '@/components/form/fields/quantityField';
import type { Decimal } from '@/lib/number/decimal';
import { LENGTH } from '@/lib/units/quantities/length';

const MILLIMETERS_PER_METER = 1000;

type MillimeterFieldOptions = { label: string; initialValue: string; min: Decimal; max: Decimal };

/** A length with a unit picker. Its options and its value are in millimeters. */
export function createMillimeterField({
  min,
  max,
  ...options
}: MillimeterFieldOptions): Field<Decimal> {
  const field = createQuantityField({
    ...options,
    quantity: LENGTH,
    unitIds: ['millimeter', 'centimeter', 'inch'],
    initialUnitId: 'millimeter',
    min: min.div(MILLIMETERS_PER_METER),
    max: max.div(MILLIMETERS_PER_METER),
  });
  return mapField(field, ({ baseValue }) => baseValue.times(MILLIMETERS_PER_METER));
}
