import { catchInputError } from '@/lib/InputError';
import { createClipboardFormatter } from '@/lib/number/numberFormatter';

import { convertUnit } from './convertUnit';
import { formatParts } from './formatMeasurement';
import { parsePartTexts } from './measurement';
import { getUnit, type Quantity } from './unit';

/** A measurement as typed: one text, in the dot format, for each part of the unit. */
export type QuantityInput = { texts: string[]; unitId: string };

const storedTextFormatter = createClipboardFormatter({ decimals: 4, numberFormat: 'dot' });

/**
 * People type a number and then choose its unit, so the number is kept. A compound unit has a
 * different number of boxes, so a change to or from one converts the value instead.
 */
export function changeInputUnit(
  input: QuantityInput,
  quantity: Quantity,
  unitId: string,
): QuantityInput {
  const oldUnit = getUnit(quantity, input.unitId);
  const newUnit = getUnit(quantity, unitId);
  if (!oldUnit.parts && !newUnit.parts) return { ...input, unitId };

  const { value } = catchInputError(() =>
    convertUnit(parsePartTexts(input.texts, oldUnit), oldUnit, newUnit),
  );
  return { unitId, texts: value ? formatParts(value, newUnit, storedTextFormatter) : input.texts };
}
