import Fraction from 'fraction.js';
import * as v from 'valibot';

import { catchInputError, InputError } from '@/lib/InputError';
import { parseFieldFraction } from '@/lib/rational/fraction';

import { createMatrix, formatMatrixSize, getMatrixSize, type Matrix } from './matrix';

export const MAX_DIMENSION = 6;

const dimensionSchema = v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_DIMENSION));

/** `cells` holds text in the dot format. It keeps the cells outside the current size. */
export const matrixInputSchema = v.object({
  rowCount: dimensionSchema,
  columnCount: dimensionSchema,
  cells: v.array(v.array(v.string())),
});

export type MatrixInput = v.InferOutput<typeof matrixInputSchema>;

export type CellPosition = { rowIndex: number; columnIndex: number };

export function createMatrixInput(cells: string[][]): MatrixInput {
  return { ...getMatrixSize(cells), cells };
}

export function getCellText(
  { cells }: MatrixInput,
  { rowIndex, columnIndex }: CellPosition,
): string {
  return cells[rowIndex]?.[columnIndex] ?? '';
}

/** Writes `block` with its first cell at `origin`, and enlarges the matrix to contain it. */
export function writeBlock(
  input: MatrixInput,
  origin: CellPosition,
  block: Matrix<string>,
): MatrixInput {
  const rowCount = Math.max(input.rowCount, origin.rowIndex + block.length);
  const columnCount = Math.max(input.columnCount, origin.columnIndex + block[0].length);
  if (Math.max(rowCount, columnCount) > MAX_DIMENSION) {
    throw new InputError(`A ${formatMatrixSize(block)} block does not fit from this cell`);
  }
  const cells = createMatrix(
    { rowCount: MAX_DIMENSION, columnCount: MAX_DIMENSION },
    (rowIndex, columnIndex) =>
      block[rowIndex - origin.rowIndex]?.[columnIndex - origin.columnIndex] ??
      getCellText(input, { rowIndex, columnIndex }),
  );
  return { rowCount, columnCount, cells };
}

/**
 * A space after a digit counts as a delimiter, because a single-line input turns the pasted
 * column 1, 200 into "1 200".
 */
export function hasCellDelimiter(text: string): boolean {
  return /[\t\r\n;]|[\d\]],? /.test(text);
}

function parseCellText(text: string): Fraction {
  if (hasCellDelimiter(text)) {
    throw new InputError('Enter one number without spaces, or use Paste for several');
  }
  return text === '' ? new Fraction(0) : parseFieldFraction(text);
}

/** An empty cell is 0. Throws an InputError that names the cell. */
export function parseCell(input: MatrixInput, position: CellPosition): Fraction {
  const { value, error } = catchInputError(() =>
    parseCellText(getCellText(input, position).trim()),
  );
  if (!error) return value;
  throw new InputError(
    `Row ${position.rowIndex + 1}, column ${position.columnIndex + 1}: ${error.message}`,
  );
}

export function parseMatrixInput(input: MatrixInput): Matrix {
  return createMatrix(input, (rowIndex, columnIndex) =>
    parseCell(input, { rowIndex, columnIndex }),
  );
}
