import { localizePlainText, type DisplayOptions } from '@/lib/number/formatDecimal';
import { convertSeparators, type NumberFormat } from '@/lib/number/numberFormat';

import { tokenizeExpression, type Token } from '../tokenizeExpression';
import { getDisplayNotation } from './tokenNotation';
import { isNumeric } from './tokenQueries';

/** The displayed text between two adjacent cursor positions. */
export type DisplaySegment = { text: string; startIndex: number; endIndex: number };

/** Returns one text per character of `plainText`; a group separator stays with the digit before it. */
function splitNumber(plainText: string, numberFormat: NumberFormat): string[] {
  // Grouping would make the leading zeros of "0005" look like the fraction "0,005".
  const isGrouped = /^-?[1-9]\d{3}/.test(plainText);
  if (!isGrouped) return convertSeparators(plainText, numberFormat).split('');
  const groupedText = localizePlainText(plainText, 'dot');
  return (groupedText.match(/.,?/g) ?? []).map((text) => convertSeparators(text, numberFormat));
}

function createTokenSegments(
  tokens: Token[],
  tokenIndex: number,
  { decimals, numberFormat }: DisplayOptions,
): DisplaySegment[] {
  const token = tokens[tokenIndex];
  const { prefix, text, suffix } = getDisplayNotation(tokens, tokenIndex, decimals);
  const parts = isNumeric(token) ? splitNumber(text, numberFormat) : [text];
  const lastOffset = parts.length - 1;
  parts[0] = prefix + parts[0];
  parts[lastOffset] += suffix;

  return parts.map((part, offset) => ({
    text: part.replace('-', '−'),
    startIndex: token.startIndex + offset,
    endIndex: offset === lastOffset ? token.endIndex : token.startIndex + offset + 1,
  }));
}

export function createDisplaySegments(
  expression: string,
  options: DisplayOptions,
): DisplaySegment[] {
  const tokens = tokenizeExpression(expression);
  return tokens.flatMap((_token, index) => createTokenSegments(tokens, index, options));
}

export function joinSegments(segments: readonly DisplaySegment[]): string {
  return segments.map(({ text }) => text).join('');
}

/** Returns a stored expression as the user reads it: digits grouped and value tokens rounded. */
export function formatExpression(expression: string, options: DisplayOptions): string {
  return joinSegments(createDisplaySegments(expression, options));
}
