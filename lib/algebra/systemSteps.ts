import type Fraction from 'fraction.js';

import { describeRowOperation } from '@/lib/matrix/describeRowOperation';
import type { Matrix } from '@/lib/matrix/matrix';
import { applyRowOperation, type RowOperation } from '@/lib/matrix/reduceRows';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { formatLinearEquation } from './formatSystem';

function isContradiction(equation: readonly Fraction[]): boolean {
  return equation.findIndex((value) => !value.equals(0)) === equation.length - 1;
}

/** Describes each operation with the equation that it gives, up to the first contradiction. */
export function buildSystemSteps(
  equations: Matrix,
  operations: readonly RowOperation[],
  formatter: NumberFormatter,
): string[] {
  const steps: string[] = [];
  let currentEquations = equations;
  for (const operation of operations) {
    if (currentEquations.some(isContradiction)) break;
    currentEquations = applyRowOperation(currentEquations, operation);
    const shownEquations =
      operation.kind === 'swap' ? currentEquations : [currentEquations[operation.rowIndex]];
    const lines = shownEquations.map((equation) => formatLinearEquation(equation, formatter));
    steps.push([`${describeRowOperation(operation, formatter)}:`, ...lines].join('\n'));
  }

  const contradiction = currentEquations.find(isContradiction);
  if (contradiction) {
    steps.push(
      `${formatLinearEquation(contradiction, formatter)} is false, so there is no solution`,
    );
  }
  return steps;
}
