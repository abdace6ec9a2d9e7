import { createStepFormatter } from '@/lib/arithmetic/createStepFormatter';
import type { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { convertUnit } from '@/lib/units/convertUnit';
import { formatMeasurement } from '@/lib/units/formatMeasurement';
import type { Unit } from '@/lib/units/unit';

import type { Drawing } from './drawing/primitives';
import type { Measure } from './measure';
import type { Shape, Solution } from './shape';
import { getWorkingUnits, type UnitSet } from './units';

/** A count has no unit. */
export type Amount = { value: Decimal; unit?: Unit };

export type Variable = Measure & {
  /** An input as typed, or an output in its result unit. */
  amount: Amount;
  /** The same amount in the unit that the steps use. */
  stepAmount: Amount;
};

type ComputedVariable = Variable & { formula: string };

export type Figure = { inputs: Variable[]; outputs: ComputedVariable[]; drawing: Drawing };

function convertAmount(amount: Amount, { kind }: Measure, units: UnitSet): Amount {
  if (kind === 'count' || !amount.unit || amount.unit === units[kind]) return amount;
  return { value: convertUnit(amount.value, amount.unit, units[kind]), unit: units[kind] };
}

/** A kind without a selected unit follows the selected length unit, or else the inputs. */
function resolveUnits(inputs: (Measure & { amount: Amount })[], selectedUnits: Partial<UnitSet>) {
  const findInputUnit = (kind: Measure['kind']) =>
    inputs.find((input) => input.kind === kind)?.amount.unit;
  const referenceUnit =
    selectedUnits.length ??
    findInputUnit('length') ??
    findInputUnit('area') ??
    findInputUnit('volume');
  if (!referenceUnit) throw new RangeError('inputs must include a length, an area or a volume');

  const workingUnits = getWorkingUnits(referenceUnit);
  const angle = selectedUnits.angle ?? findInputUnit('angle') ?? workingUnits.angle;
  const stepUnits = { ...workingUnits, angle };
  return { workingUnits, stepUnits, resultUnits: { ...stepUnits, ...selectedUnits } };
}

/** Solves `shape` for inputs in any units. Returns each figure that fits them. */
export function solveShape(
  shape: Shape,
  amounts: Record<string, Amount>,
  selectedUnits: Partial<UnitSet>,
  formatter: NumberFormatter,
): Figure[] {
  const inputs = Object.entries(shape.inputs).map(([name, input]) => ({
    ...input,
    name,
    amount: amounts[name],
  }));
  const { workingUnits, stepUnits, resultUnits } = resolveUnits(inputs, selectedUnits);
  const solution = shape.solve(
    Object.fromEntries(
      inputs.map((input) => [input.name, convertAmount(input.amount, input, workingUnits).value]),
    ),
    (length) => formatMeasurement(length, workingUnits.length, createStepFormatter(formatter)),
  );

  const createFigure = ({ outputs, drawing }: Solution): Figure => ({
    inputs: inputs.map((input) => ({
      ...input,
      stepAmount: convertAmount(input.amount, input, stepUnits),
    })),
    outputs: outputs.map(({ value, ...output }) => {
      const amount = {
        value,
        unit: output.kind === 'count' ? undefined : workingUnits[output.kind],
      };
      return {
        ...output,
        amount: convertAmount(amount, output, resultUnits),
        stepAmount: convertAmount(amount, output, stepUnits),
      };
    }),
    drawing,
  });
  return (solution.alternative ? [solution, solution.alternative] : [solution]).map(createFigure);
}
