import type Fraction from 'fraction.js';

import type { Field, FieldWidth } from '@/components/form/field';
import { createFractionField } from '@/components/form/fields/fractionField';

/** Field names start with `modeId`, because a letter means another term in each mode. */
export function createCoefficientFields(
  modeId: string,
  width: FieldWidth,
  initialValuesByLabel: Record<string, string>,
): Record<string, Field<Fraction>> {
  return Object.fromEntries(
    Object.entries(initialValuesByLabel).map(([label, initialValue], index) => [
      `${modeId}-${index}`,
      createFractionField({ label, initialValue, width }),
    ]),
  );
}
