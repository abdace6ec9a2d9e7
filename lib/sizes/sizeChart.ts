import { Decimal, dropGuardDigits } from '@/lib/number/decimal';

/** Rounds to the nearest multiple of `step`. A tie goes to the smaller size. */
export function roundSize(size: Decimal, step: number): Decimal {
  return dropGuardDigits(size).toNearest(step, Decimal.ROUND_HALF_FLOOR);
}

/** Inserts `row` into `rows`, which ascend by `getKey`. It replaces a row with the same key. */
export function insertChartRow<Row>(
  rows: readonly Row[],
  row: Row,
  getKey: (row: Row) => Decimal,
): { rows: Row[]; rowIndex: number } {
  const smallerRows = rows.filter((other) => getKey(other).lessThan(getKey(row)));
  const largerRows = rows.filter((other) => getKey(other).greaterThan(getKey(row)));
  return { rows: [...smallerRows, row, ...largerRows], rowIndex: smallerRows.length };
}
