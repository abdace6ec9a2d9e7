import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatFraction } from '@/lib/rational/formatFraction';

import type { RowOperation } from './reduceRows';

export function describeRowOperation(operation: RowOperation, formatter: NumberFormatter): string {
  const row = `row ${operation.rowIndex + 1}`;
  if (operation.kind === 'scale') {
    return `Divide ${row} by ${formatFraction(operation.factor.inverse(), formatter)}`;
  }

  const otherRow = `row ${operation.otherRowIndex + 1}`;
  if (operation.kind === 'swap') return `Swap ${row} and ${otherRow}`;

  const magnitude = operation.factor.abs();
  const multiple = magnitude.equals(1)
    ? otherRow
    : `${formatFraction(magnitude, formatter)} × ${otherRow}`;
  return operation.factor.lt(0) ? `Subtract ${multiple} from ${row}` : `Add ${multiple} to ${row}`;
}
