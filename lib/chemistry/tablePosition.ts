import type { ChemicalElement } from './elements';

export const GROUP_COUNT = 18;
export const PERIOD_COUNT = 7;

/** The rows below the main table. Each starts in the column of group 3, where its period has a gap. */
export const DETACHED_SERIES = [
  { category: 'Lanthanide', period: 6, firstNumber: 57, lastNumber: 71, rowIndex: 7 },
  { category: 'Actinide', period: 7, firstNumber: 89, lastNumber: 103, rowIndex: 8 },
] as const;

export const SERIES_COLUMN_INDEX = 2;

export type TablePosition = { rowIndex: number; columnIndex: number };

export function getTablePosition({ number, group, period }: ChemicalElement): TablePosition {
  if (group !== null) return { rowIndex: period - 1, columnIndex: group - 1 };

  const [lanthanides, actinides] = DETACHED_SERIES;
  const { rowIndex, firstNumber } = period === lanthanides.period ? lanthanides : actinides;
  return { rowIndex, columnIndex: SERIES_COLUMN_INDEX + number - firstNumber };
}
