import { InputError } from '@/lib/InputError';
import { convertSeparators, type NumberFormat } from '@/lib/number/numberFormat';
import { parseDecimal } from '@/lib/number/parseDecimal';
import { truncateText } from '@/lib/text/truncateText';

import { formatMatrixSize } from './matrix';
import { hasCellDelimiter, MAX_DIMENSION } from './matrixInput';

export const MAX_BLOCK_TEXT_LENGTH = 4000;

const SIZE_LIMIT_MESSAGE = `The limit is ${MAX_DIMENSION}×${MAX_DIMENSION}.`;
const COMMA_GROUPING_PATTERN = /^-?[1-9]\d{0,2}(?:,\d{3})+(?:\.\d+)?$/;

/** Accepts one row per line, "[1 2; 3 4]" and "[[1, 2], [3, 4]]". */
function splitWrittenRows(text: string): string[] {
  const body = text
    .replace(/\][\s,;]*\[/g, '\n')
    .replace(/[[\]]/g, '')
    .trim();
  return body
    .split(/[\r\n]/.test(body) ? /\r\n?|\n/ : ';')
    .map((row) => row.trim().replace(/;$/, ''));
}

/** The comma between the rows of "[[1,2],[3,4]]" shows that commas are delimiters, in either format. */
function isCompactNestedList(text: string): boolean {
  return text.includes('],[') && !/[ ;]/.test(text.trim());
}

function selectCellDelimiter(rows: string[], numberFormat: NumberFormat): RegExp {
  if (rows.some((row) => row.includes(';'))) return /;/;
  const isCommaSeparated =
    numberFormat === 'dot' && rows.every((row) => row.includes(',') && !row.includes(' '));
  if (!isCommaSeparated) return /,? +/;
  if (rows.every((row) => COMMA_GROUPING_PATTERN.test(row))) {
    throw new InputError(`“${truncateText(rows[0])}” could be one number or several`);
  }
  return /,/;
}

function splitBlock(text: string, numberFormat: NumberFormat): string[][] {
  if (text.includes('\t')) {
    return text
      .split(/[\r\n]/)
      .filter((line) => line !== '')
      .map((line) => line.split('\t'));
  }
  const rows = splitWrittenRows(text);
  const delimiter = isCompactNestedList(text) ? /,/ : selectCellDelimiter(rows, numberFormat);
  return rows.map((row) => row.split(delimiter));
}

/** Returns the cell texts of a pasted matrix in the dot format, or throws an InputError. */
export function parsePastedBlock(text: string, numberFormat: NumberFormat): string[][] {
  if (text.trim() === '') throw new InputError('There is nothing to paste');
  if (text.length > MAX_BLOCK_TEXT_LENGTH) {
    throw new InputError(`That is too long for a matrix. ${SIZE_LIMIT_MESSAGE}`);
  }

  const block = splitBlock(text, numberFormat).map((row) => row.map((cell) => cell.trim()));
  const invalidCell = block.flat().find((cell) => cell !== '' && !parseDecimal(cell, numberFormat));
  if (invalidCell !== undefined) {
    throw new InputError(`“${truncateText(invalidCell)}” is not a number`);
  }
  if (block.some((row) => row.length !== block[0].length)) {
    throw new InputError('The pasted rows have different lengths');
  }
  if (Math.max(block.length, block[0].length) > MAX_DIMENSION) {
    throw new InputError(`The pasted block is ${formatMatrixSize(block)}. ${SIZE_LIMIT_MESSAGE}`);
  }
  return block.map((row) => row.map((cell) => convertSeparators(cell, numberFormat)));
}

function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/**
 * Returns the block that was pasted into a cell, with the line breaks that the input replaced by
 * spaces. Returns null when `clipboardText` is not that block and a space in `cellText` is ambiguous.
 */
export function recoverBlockText(cellText: string, clipboardText: string): string | null {
  const isFromClipboard = collapseWhitespace(cellText).includes(collapseWhitespace(clipboardText));
  if (isFromClipboard && hasCellDelimiter(clipboardText.trim())) return clipboardText;
  if (/[\r\n[]/.test(cellText)) return cellText;

  const cells = cellText.split('\t');
  const hasSpacedNumber = cells.some(
    (cell) => cell.trim().includes(' ') && parseDecimal(cell, 'dot'),
  );
  return cells.length > 1 && !hasSpacedNumber ? cellText.replace(/ /g, '\n') : null;
}
