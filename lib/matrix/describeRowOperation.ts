import type Fraction from 'fraction.js';

import type { RowOperation } from './reduceRows';

export function describeRowOperation(
  operation: RowOperation,
  formatFactor: (factor: Fraction) => string,
): string {
  const row = `row ${operation.rowIndex + 1}`;
  if (operation.kind === 'scale') {
    return `Divide ${row} by ${formatFactor(operation.factor.inverse())}`;
  }

  const otherRow = `row ${operation.otherRowIndex + 1}`;
  if (operation.kind === 'swap') return `Swap ${row} and ${otherRow}`;

  const magnitude = operation.factor.abs();
  const multiple = magnitude.equals(1) ? otherRow : `${formatFactor(magnitude)} × ${otherRow}`;
  return operation.factor.lt(0) ? `Subtract ${multiple} from ${row}` : `Add ${multiple} to ${row}`;
}
