import type Fraction from 'fraction.js';

import type { Matrix } from '@/lib/matrix/matrix';
import { applyRowOperation, type RowOperation } from '@/lib/matrix/reduceRows';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatDecimalOrFraction } from '@/lib/rational/formatFraction';

import { formatLinearEquation } from './formatSystem';

function describeOperation(operation: RowOperation, formatter: NumberFormatter): string {
  const target = `row ${operation.rowIndex + 1}`;
  if (operation.kind === 'scale') {
    return `Divide ${target} by ${formatDecimalOrFraction(operation.factor.inverse(), formatter)}`;
  }

  const source = `row ${operation.otherRowIndex + 1}`;
  if (operation.kind === 'swap') return `Swap ${target} with ${source}, so that ${target} is`;

  const magnitude = operation.factor.abs();
  const multiple = magnitude.equals(1)
    ? source
    : `${formatDecimalOrFraction(magnitude, formatter)} × ${source}`;
  return operation.factor.lt(0)
    ? `Subtract ${multiple} from ${target}`
    : `Add ${multiple} to ${target}`;
}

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
    const equationText = formatLinearEquation(currentEquations[operation.rowIndex], formatter);
    steps.push(`${describeOperation(operation, formatter)}:\n${equationText}`);
  }

  const contradiction = currentEquations.find(isContradiction);
  if (contradiction) {
    steps.push(
      `${formatLinearEquation(contradiction, formatter)} is false, so there is no solution`,
    );
  }
  return steps;
}
