import { InputError } from '@/lib/InputError';
import { truncateText } from '@/lib/text/truncateText';

import { removeCurrencySign } from './currencySign';
import type { NumberFormat } from './numberFormat';
import { parseDecimal } from './parseDecimal';

const CELL_DELIMITER_PATTERN = /[\r\n\t;、；]|,(?:\s|$)/;
/** "100 200" is two values as plausibly as one, unlike "1 200", "100 000" and "100 200,50". */
const AMBIGUOUS_GROUPING_PATTERN = /^[1-9]\d\d(?: [1-9]\d\d)+$/;
const ZERO_PADDED_GROUP_PATTERN = /^0\d\d(?:\D|$)/;
const BULLET_PATTERN = /^- /;
const ITEM_NUMBER_PATTERN = /^\d+\. /;

/** Removes the quotes of a CSV cell, and reads the accounting form "(500)" as negative. */
function unwrapCell(cell: string): string {
  const text = cell.trim();
  // Fast path for the cells of a long list.
  if (!text.startsWith('"') && !text.startsWith('(')) return text;
  return text.replace(/^"(.*)"$/, '$1').replace(/^\((.+)\)$/, '-$1');
}

function splitCells(text: string, delimiter: RegExp | string = CELL_DELIMITER_PATTERN): string[] {
  return text
    .split(delimiter)
    .map(unwrapCell)
    .filter((cell) => cell !== '');
}

/** An item such as "000" shows that a split went through the digit groups of one number. */
function assertNoSplitGroups(items: string[]): void {
  const index = items.findIndex(
    (item, itemIndex) => itemIndex > 0 && ZERO_PADDED_GROUP_PATTERN.test(item),
  );
  if (index === -1) return;
  throw new InputError(
    `“${truncateText(items[index - 1])}” and “${truncateText(items[index])}” could be one value. Put semicolons between the values.`,
  );
}

function assertNoListMarkers(cells: string[]): void {
  if (cells.length < 2) return;
  if (cells.every((cell) => BULLET_PATTERN.test(cell))) {
    throw new InputError(
      'The dashes could be bullets or minus signs. Remove them, or the spaces after them.',
    );
  }
  if (cells.every((cell) => ITEM_NUMBER_PATTERN.test(cell))) {
    throw new InputError(
      'The list is numbered. Remove the numbering, which would count as values.',
    );
  }
}

function splitAtSpaces(cell: string): string[] {
  const items = splitCells(cell, ' ').filter((item) => removeCurrencySign(item) !== '');
  assertNoSplitGroups(items);
  return items;
}

function startsLikeNumber(cell: string): boolean {
  return /^\W*\d/.test(cell) || parseDecimal(cell, 'dot') !== null;
}

function isBlankLine(line: string): boolean {
  return splitCells(line).length === 0;
}

/** A header is one line, or a title, a blank line and a column name. "n/a" below it is a value. */
function isHeaderLine(line: string, lineIndex: number, lines: string[]): boolean {
  if (splitCells(line).some(startsLikeNumber)) return false;
  if (lineIndex === 0 || isBlankLine(line)) return true;
  return isBlankLine(lines[lineIndex - 1]) && !/\d/.test(line);
}

function separateHeader(text: string): { header?: string; body: string } {
  const lines = text.split(/\r\n?|\n/);
  const bodyIndex = lines.findIndex((line, index) => !isHeaderLine(line, index, lines));
  if (bodyIndex <= 0) return { body: text };
  return {
    header: lines.slice(0, bodyIndex).join('\n').trim(),
    body: lines.slice(bodyIndex).join('\n'),
  };
}

function splitAtBareCommas(text: string, numberFormat: NumberFormat): string[] {
  const items = splitCells(text, /[,，]/);
  if (numberFormat === 'comma' && items.length === 2) return [text];
  assertNoSplitGroups(items);
  return items;
}

/** Spaces group digits when every cell that has one is a number; otherwise they separate values. */
function splitSpacedCells(cells: string[], numberFormat: NumberFormat): string[] {
  const spacedCells = cells.filter((cell) => cell.includes(' '));
  const isNumber = (cell: string) => parseDecimal(cell.replace(/%$/, ''), numberFormat) !== null;
  if (cells.length === 1 || !spacedCells.every(isNumber)) {
    return cells.flatMap(splitAtSpaces);
  }
  if (
    spacedCells.length > 0 &&
    spacedCells.every((cell) => AMBIGUOUS_GROUPING_PATTERN.test(cell))
  ) {
    throw new InputError(
      `“${spacedCells[0]}” could be one value or several. Remove the spaces, or use semicolons.`,
    );
  }
  return cells;
}

/** Splits typed or pasted text, such as a spreadsheet column, into the texts of its values. */
export function splitListText(
  text: string,
  numberFormat: NumberFormat,
): { items: string[]; header?: string } {
  const listText = text.trim().replace(/^[[{]\s*([^]*)[\]}]$/, '$1');
  if (!/[\s;、；]/.test(listText) && !/,\s/.test(text)) {
    return { items: splitAtBareCommas(listText, numberFormat) };
  }
  const { header, body } = separateHeader(listText);
  const cells = splitCells(body);
  assertNoListMarkers(cells);
  return { items: splitSpacedCells(cells, numberFormat), header };
}
