import type Fraction from 'fraction.js';

import { describeRowOperation } from '@/lib/matrix/describeRowOperation';
import type { Matrix } from '@/lib/matrix/matrix';
import type { AppliedOperation } from '@/lib/matrix/reduceRows';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatDecimalOrFraction } from '@/lib/rational/formatFraction';

import { formatLinearEquation } from './formatSystem';

function isContradiction(equation: readonly Fraction[]): boolean {
  return equation.findIndex((value) => !value.equals(0)) === equation.length - 1;
}

/** Describes each operation with the equation that it gives, up to the first contradiction. */
export function buildSystemSteps(
  equations: Matrix,
  operations: readonly AppliedOperation[],
  formatter: NumberFormatter,
): string[] {
  const formatFactor = (factor: Fraction) => formatDecimalOrFraction(factor, formatter);
  const steps: string[] = [];
  let currentEquations = equations;
  for (const operation of operations) {
    if (currentEquations.some(isContradiction)) break;
    currentEquations = operation.result;
    const shownEquations =
      operation.kind === 'swap' ? currentEquations : [currentEquations[operation.rowIndex]];
    const lines = shownEquations.map((equation) => formatLinearEquation(equation, formatter));
    steps.push([`${describeRowOperation(operation, formatFactor)}:`, ...lines].join('\n'));
  }

  const contradiction = currentEquations.find(isContradiction);
  if (contradiction) {
    steps.push(
      `${formatLinearEquation(contradiction, formatter)} is false, so there is no solution`,
    );
  }
  return steps;
}
