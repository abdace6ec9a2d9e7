import { mapField, type Field, type FieldWidth } from '@/components/form/field';
import { createIntegerField } from '@/components/form/fields/numberFields';
import { createQuantityField } from '@/components/form/fields/quantityField';
import type { UnitKind } from '@/lib/geometry/measure';
import type { Shape, ShapeInput } from '@/lib/geometry/shape';
import type { Amount } from '@/lib/geometry/solveShape';
import { QUANTITIES, type UnitSet } from '@/lib/geometry/units';
import { Decimal } from '@/lib/number/decimal';

import { createResultUnitField } from './resultUnitField';

/** Each field adds to the arguments of solveShape. */
type ShapeFieldValue = {
  amounts?: Record<string, Amount>;
  selectedUnits?: Partial<UnitSet>;
};

const MAX_SIDE_COUNT = 1_000_000;

const INITIAL_UNIT_IDS: Record<UnitKind, string> = {
  length: 'centimeter',
  area: 'square-centimeter',
  volume: 'cubic-centimeter',
  angle: 'degree',
};

function createAmountField(
  { label, kind, initialValue }: ShapeInput,
  width: FieldWidth,
): Field<Amount> {
  const options = { label, initialValue, width };
  if (kind === 'count') {
    const countField = createIntegerField({ ...options, min: 3, max: MAX_SIDE_COUNT });
    return mapField(countField, (count) => ({ value: new Decimal(count) }));
  }
  return createQuantityField({
    ...options,
    quantity: QUANTITIES[kind],
    initialUnitId: INITIAL_UNIT_IDS[kind],
    greaterThan: 0,
  });
}

/** Fields pair up, and an odd last one fills its row. */
function getFieldWidth(index: number, fieldCount: number): FieldWidth {
  return index % 2 === 0 && index === fieldCount - 1 ? 'full' : 'half';
}

/** The inputs of `shape`, then unit pickers for lengths, areas and the kinds in its result panel. */
export function createShapeFields({
  inputs,
  highlights,
  summary = [],
}: Shape): Record<string, Field<ShapeFieldValue>> {
  const inputFields = Object.entries(inputs).map(([name, input], index, { length }) => [
    name,
    mapField(createAmountField(input, getFieldWidth(index, length)), (amount) => ({
      amounts: { [name]: amount },
    })),
  ]);
  const resultKinds = [...highlights, ...summary]
    .map(({ kind }) => kind)
    .filter((kind) => kind !== 'count');
  const unitKinds = Array.from(new Set<UnitKind>(['length', 'area', ...resultKinds]));
  const unitFields = unitKinds.map((kind) => [
    `${kind}Unit`,
    mapField(createResultUnitField(kind), (unit) => ({ selectedUnits: unit && { [kind]: unit } })),
  ]);
  return Object.fromEntries([...inputFields, ...unitFields]);
}
