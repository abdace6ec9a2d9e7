import * as v from 'valibot';

import { catchInputError } from '@/lib/InputError';
import { Decimal } from '@/lib/number/decimal';
import { createClipboardFormatter } from '@/lib/number/numberFormatter';
import { decimalTextSchema } from '@/lib/storage/schemas';

import { getUnitParts } from './compoundUnit';
import { convertUnit } from './convertUnit';
import { formatParts } from './formatMeasurement';
import { parsePartTexts } from './measurement';
import { getUnit, type Quantity, type Unit } from './unit';

export type Side = 'from' | 'to';

/**
 * Typed `texts` in the dot format, one for each part of the unit, or a calculated `value` that
 * keeps all its digits and is shown rounded.
 */
type Source = { texts: string[] } | { value: string };

/** The saved state of a converter. The side opposite `sourceSide` is calculated from `source`. */
export type ConversionInput = { unitIds: Record<Side, string>; sourceSide: Side; source: Source };

export function getOppositeSide(side: Side): Side {
  return side === 'from' ? 'to' : 'from';
}

/** Returns `savedInput` when it is valid for `quantity`, and the quantity's example otherwise. */
export function parseConversionInput(savedInput: unknown, quantity: Quantity): ConversionInput {
  const { value, fromUnitId, toUnitId } = quantity.example;
  const unitIdSchema = v.picklist(quantity.units.map(({ id }) => id));
  const schema = v.object({
    unitIds: v.object({ from: unitIdSchema, to: unitIdSchema }),
    sourceSide: v.picklist(['from', 'to']),
    source: v.union([
      v.object({ texts: v.array(v.string()) }),
      v.object({ value: decimalTextSchema }),
    ]),
  });
  const result = v.safeParse(schema, savedInput);
  if (result.success) return result.output;
  return {
    unitIds: { from: fromUnitId, to: toUnitId },
    sourceSide: 'from',
    source: { texts: [value] },
  };
}

/** Returns the source's value in `unit`. Throws an InputError when the source is not valid. */
export function convertSource(
  { unitIds, sourceSide, source }: ConversionInput,
  quantity: Quantity,
  unit: Unit,
): Decimal {
  const sourceUnit = getUnit(quantity, unitIds[sourceSide]);
  const value =
    'texts' in source ? parsePartTexts(source.texts, sourceUnit) : new Decimal(source.value);
  return convertUnit(value, sourceUnit, unit);
}

/** Returns the text, in the dot format, of each number box on `side`. */
export function getSideTexts(
  input: ConversionInput,
  quantity: Quantity,
  side: Side,
  decimals: number,
): string[] {
  const unit = getUnit(quantity, input.unitIds[side]);
  const formatter = createClipboardFormatter({ decimals, numberFormat: 'dot' });
  const texts =
    side === input.sourceSide && 'texts' in input.source
      ? input.source.texts
      : catchInputError(() => formatParts(convertSource(input, quantity, unit), unit, formatter))
          .value;
  return getUnitParts(unit).map((_, index) => texts?.[index] ?? '');
}

/** Returns a source for the same amount in another unit. Invalid text is kept as it is. */
function expressSource(input: ConversionInput, quantity: Quantity, unitId: string): Source {
  if (unitId === input.unitIds[input.sourceSide]) return input.source;
  const { value } = catchInputError(() =>
    convertSource(input, quantity, getUnit(quantity, unitId)),
  );
  return value ? { value: value.toString() } : input.source;
}

/** Keeps the amount, and makes the from side its source. */
export function setUnitPair(
  input: ConversionInput,
  quantity: Quantity,
  unitIds: ConversionInput['unitIds'],
): ConversionInput {
  return { unitIds, sourceSide: 'from', source: expressSource(input, quantity, unitIds.from) };
}

/**
 * Keeps the source's number, as `changeInputUnit` does, or its amount when its unit changes to or
 * from a compound one. Choosing the unit of the opposite side exchanges the two units.
 */
export function changeSideUnit(
  input: ConversionInput,
  quantity: Quantity,
  side: Side,
  unitId: string,
): ConversionInput {
  const { from, to } = input.unitIds;
  const isExchange = unitId === input.unitIds[getOppositeSide(side)];
  const unitIds = isExchange ? { from: to, to: from } : { from, to, [side]: unitId };

  const oldSourceUnit = getUnit(quantity, input.unitIds[input.sourceSide]);
  const newSourceUnit = getUnit(quantity, unitIds[input.sourceSide]);
  if (!oldSourceUnit.parts && !newSourceUnit.parts) return { ...input, unitIds };
  return { ...input, unitIds, source: expressSource(input, quantity, newSourceUnit.id) };
}

/** Reverses the direction. The typed number stays on its side, as in the currency converter. */
export function swapSides(input: ConversionInput, quantity: Quantity): ConversionInput {
  return changeSideUnit(input, quantity, 'from', input.unitIds.to);
}
