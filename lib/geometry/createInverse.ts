import type { Decimal } from '@/lib/number/decimal';

import { createOutput, type Shape, type ShapeInput } from './shape';

type InverseDefinition<BaseName extends string, InputName extends string> = {
  id: string;
  modeLabel: string;
  inputs: Record<InputName, ShapeInput>;
  /** The input of the base shape that `formula` finds. */
  unknownName: NoInfer<BaseName>;
  formula: string;
  findBaseValues: (values: Record<InputName, Decimal>) => Record<NoInfer<BaseName>, Decimal>;
};

/** Returns `baseShape` solved from other inputs, such as a circle from its area. */
export function createInverse<BaseName extends string, InputName extends string>(
  baseShape: Shape<BaseName>,
  { unknownName, formula, findBaseValues, ...overrides }: InverseDefinition<BaseName, InputName>,
): Shape<InputName> {
  const unknown = baseShape.inputs[unknownName];
  const inputSymbols = Object.values<ShapeInput>(overrides.inputs).map(({ symbol }) => symbol);
  const isComputed = ({ symbol }: { symbol: string }) => !inputSymbols.includes(symbol);

  return {
    ...baseShape,
    ...overrides,
    highlights: [unknown, ...baseShape.highlights.filter(isComputed)],
    solve(values, formatLength) {
      const baseValues = findBaseValues(values);
      const { outputs, drawing } = baseShape.solve(baseValues, formatLength);
      return {
        outputs: [
          createOutput(unknown, formula, baseValues[unknownName]),
          ...outputs.filter(isComputed),
        ],
        drawing,
      };
    },
  };
}
