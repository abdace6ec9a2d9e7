import Fraction from 'fraction.js';

import { createRange } from '@/lib/createRange';
import type { Matrix } from '@/lib/matrix/matrix';
import { reduceRows, type AppliedOperation } from '@/lib/matrix/reduceRows';

export type SystemSolution = {
  kind: 'unique' | 'infinite' | 'none';
  /** For each unknown, a constant and then its coefficient of each free unknown. Empty for 'none'. */
  expressions: Fraction[][];
  freeIndices: number[];
  operations: AppliedOperation[];
};

/** Each row of `equations` holds the coefficients of the unknowns and then the right side. */
export function solveSystem(equations: Matrix): SystemSolution {
  const unknownCount = equations[0].length - 1;
  const { reducedMatrix, pivotColumnIndices, operations } = reduceRows(equations);
  if (pivotColumnIndices.includes(unknownCount)) {
    return { kind: 'none', expressions: [], freeIndices: [], operations };
  }

  const unknownIndices = createRange(unknownCount);
  const freeIndices = unknownIndices.filter((index) => !pivotColumnIndices.includes(index));
  const expressions = unknownIndices.map((unknownIndex) => {
    if (freeIndices.includes(unknownIndex)) {
      return [
        new Fraction(0),
        ...freeIndices.map((index) => new Fraction(index === unknownIndex ? 1 : 0)),
      ];
    }
    const row = reducedMatrix[pivotColumnIndices.indexOf(unknownIndex)];
    return [row[unknownCount], ...freeIndices.map((index) => row[index].neg())];
  });
  return {
    kind: freeIndices.length === 0 ? 'unique' : 'infinite',
    expressions,
    freeIndices,
    operations,
  };
}
