import { getLocales } from 'expo-localization';
import * as v from 'valibot';

import { allowsNegativeValues, type NumberRange } from '@/lib/number/numberRange';
import {
  assertWholeFirstPart,
  createMeasurement,
  parsePartTexts,
  type Measurement,
} from '@/lib/units/measurement';
import type { QuantityInput } from '@/lib/units/quantityInput';
import { getUnit, type Quantity } from '@/lib/units/unit';

import { createField, type Field, type FieldWidth } from '../field';
import { QuantityControl } from '../QuantityControl';

/** The limits are in the base unit of `quantity`. Messages state them in the selected unit. */
export type QuantityFieldOptions = NumberRange & {
  label: string;
  quantity: Quantity;
  /** The units that the picker offers: all of the quantity's by default. */
  unitIds?: readonly string[];
  initialValue?: string;
  initialUnitId: string;
  /** Replaces the initial value and unit on a device that uses US units. */
  usInitialInput?: QuantityInput;
  width?: FieldWidth;
};

/** A number with a unit picker. */
export function createQuantityField(options: QuantityFieldOptions): Field<Measurement> {
  const { label, unitIds, initialValue = '', initialUnitId, usInitialInput, width } = options;
  const units =
    unitIds?.map((unitId) => getUnit(options.quantity, unitId)) ?? options.quantity.units;
  const quantity = { ...options.quantity, units };

  return createField<QuantityInput, Measurement>({
    label,
    width,
    inputSchema: v.object({
      texts: v.array(v.string()),
      unitId: v.picklist(units.map(({ id }) => id)),
    }),
    getInitialInput: () =>
      usInitialInput && getLocales()[0].measurementSystem === 'us'
        ? usInitialInput
        : { texts: [initialValue], unitId: initialUnitId },
    parseInput({ texts, unitId }, formatter) {
      const unit = getUnit(quantity, unitId);
      assertWholeFirstPart(texts, unit);
      return createMeasurement(parsePartTexts(texts, unit), unit, options, formatter);
    },
    renderControl: (props) => (
      <QuantityControl {...props} quantity={quantity} isSigned={allowsNegativeValues(options)} />
    ),
  });
}
