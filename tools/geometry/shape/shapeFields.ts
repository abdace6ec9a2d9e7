import { createUnitOption } from '@/components/form/createUnitOption';
import { mapField, type Field, type FieldWidth } from '@/components/form/field';
import { createChoiceField } from '@/components/form/fields/choiceField';
import { createIntegerField } from '@/components/form/fields/numberFields';
import { createQuantityField } from '@/components/form/fields/quantityField';
import type { UnitKind } from '@/lib/geometry/measure';
import type { Shape, ShapeInput } from '@/lib/geometry/shape';
import type { Amount } from '@/lib/geometry/solveShape';
import { QUANTITIES, type UnitSet } from '@/lib/geometry/units';
import { Decimal } from '@/lib/number/decimal';
import { getUnit } from '@/lib/units/unit';

/** Each field adds to the arguments of solveShape. */
type ShapeFieldValue = {
  amounts?: Record<string, Amount>;
  selectedUnits?: Partial<UnitSet>;
};

const MAX_SIDE_COUNT = 1_000_000;
const AUTOMATIC_UNIT = {
  value: 'automatic',
  label: 'Automatic',
  description: 'Follows the first input',
};

const INITIAL_UNIT_IDS: Record<UnitKind, string> = {
  length: 'centimeter',
  area: 'square-centimeter',
  volume: 'cubic-centimeter',
  angle: 'degree',
};

const RESULT_UNIT_LABELS: Record<UnitKind, string> = {
  length: 'Show lengths in',
  area: 'Show area in',
  volume: 'Show volume in',
  angle: 'Show angles in',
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

function createResultUnitField(kind: UnitKind, width: FieldWidth): Field<ShapeFieldValue> {
  const quantity = QUANTITIES[kind];
  const unitIdField = createChoiceField({
    label: RESULT_UNIT_LABELS[kind],
    options: [AUTOMATIC_UNIT, ...quantity.units.map(createUnitOption)],
    control: 'picker',
    width,
  });
  return mapField(unitIdField, (unitId) =>
    unitId === AUTOMATIC_UNIT.value ? {} : { selectedUnits: { [kind]: getUnit(quantity, unitId) } },
  );
}

/** Fields pair up, and an odd last one fills its row. */
function getFieldWidth(index: number, fieldCount: number): FieldWidth {
  return index % 2 === 0 && index === fieldCount - 1 ? 'full' : 'half';
}

/** The inputs of `shape`, then a picker for each kind of unit among its main results. */
export function createShapeFields({
  inputs,
  highlights,
}: Shape): Record<string, Field<ShapeFieldValue>> {
  const inputFields = Object.entries(inputs).map(([name, input], index, { length }) => [
    name,
    mapField(createAmountField(input, getFieldWidth(index, length)), (amount) => ({
      amounts: { [name]: amount },
    })),
  ]);
  const highlightKinds = highlights.map(({ kind }) => kind).filter((kind) => kind !== 'count');
  const unitKinds = Array.from(new Set<UnitKind>(['length', ...highlightKinds]));
  const unitFields = unitKinds.map((kind, index, { length }) => [
    `${kind}Unit`,
    createResultUnitField(kind, getFieldWidth(index, length)),
  ]);
  return Object.fromEntries([...inputFields, ...unitFields]);
}
