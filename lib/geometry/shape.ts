import type { Decimal } from '@/lib/number/decimal';

import type { Drawing } from './drawing/primitives';
import type { Measure } from './measure';

export type ShapeInput = Measure & { initialValue: string };

/** `formula` has the symbols of inputs and earlier outputs in braces, as in "π × {r}²". */
export type Output = Measure & { formula: string; value: Decimal };

export type Solution = {
  /** In the order of the steps. */
  outputs: Output[];
  drawing: Drawing;
  /** A second figure that fits the same inputs. */
  alternative?: Solution;
};

export type Shape<InputName extends string = string> = {
  /** Stored as the mode id. */
  id: string;
  name: string;
  /** Replaces `name` on the mode chip. */
  modeLabel?: string;
  /** What the formulas assume of the figure, shown above the fields. */
  assumption?: string;
  explanation?: string;
  inputs: Record<InputName, ShapeInput>;
  /** The outputs of the result panel, the primary one first. */
  highlights: Measure[];
  /** The outputs that the panel lists in one line, rounded as in the drawing. */
  summary?: Measure[];
  /**
   * Lengths are in one unit, areas and volumes in its square and cube, and angles in degrees. All
   * values are positive. Throws an InputError that names an input when the figure is impossible.
   */
  solve(values: Record<InputName, Decimal>, formatLength: (length: Decimal) => string): Solution;
};

/** Infers the input names, which types the parameter of `solve`. */
export function defineShape<InputName extends string>(shape: Shape<InputName>): Shape<InputName> {
  return shape;
}

export function createInput(measure: Measure, initialValue: string): ShapeInput {
  return { ...measure, initialValue };
}

export function createOutput(measure: Measure, formula: string, value: Decimal): Output {
  return { ...measure, formula, value };
}
