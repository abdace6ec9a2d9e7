import { Decimal } from '@/lib/number/decimal';

import type { Shape } from './shape';

/** Returns the drawing of `shape` for its initial inputs, and the label of each measure. */
export function drawExample({ inputs, solve }: Shape) {
  const initialValues = Object.fromEntries(
    Object.entries(inputs).map(([name, { initialValue }]) => [name, new Decimal(initialValue)]),
  );
  const { outputs, drawing } = solve(initialValues, String);
  const labelsBySymbol = Object.fromEntries(
    [...Object.values(inputs), ...outputs].map(({ symbol, label }) => [symbol, label]),
  );
  return { drawing, labelsBySymbol };
}
