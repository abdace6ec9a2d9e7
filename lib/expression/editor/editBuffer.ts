import { clampNumber } from '@/lib/number/clampNumber';

import { tokenizeExpression, type Token } from '../tokenizeExpression';
import type { EditorState } from './editorState';
import { getDisplayNotation, needsMultiplicationSign } from './tokenNotation';
import { getFirstToken, getLastToken, isNumeric } from './tokenQueries';

/** The expression on each side of the cursor. */
export type EditBuffer = { before: string; after: string };

type CursorState = Pick<EditorState, 'expression' | 'cursor'>;

function isCursorInside(token: Token, cursor: number): boolean {
  return token.startIndex < cursor && cursor < token.endIndex;
}

/** Returns the cursor position nearest to `index` that is on a token boundary or inside a number. */
export function snapCursor(expression: string, index: number): number {
  const cursor = clampNumber(index, 0, expression.length);
  const token = tokenizeExpression(expression).find((token) => isCursorInside(token, cursor));
  if (!token || isNumeric(token)) return cursor;
  return cursor - token.startIndex < token.endIndex - cursor ? token.startIndex : token.endIndex;
}

/**
 * Splits the expression at the cursor. A value token that the edit would change is replaced by the
 * number displayed: one that the cursor is inside or, if `editsDigits`, one that ends at the cursor.
 */
export function splitAtCursor(
  { expression, cursor }: CursorState,
  { editsDigits, decimals }: { editsDigits: boolean; decimals: number },
): EditBuffer {
  const tokens = tokenizeExpression(expression);
  const index = tokens.findIndex(
    (token) => isCursorInside(token, cursor) || (editsDigits && token.endIndex === cursor),
  );
  const token: Token | undefined = tokens[index];
  if (token?.kind !== 'value') {
    return { before: expression.slice(0, cursor), after: expression.slice(cursor) };
  }

  const { prefix, text, suffix } = getDisplayNotation(tokens, index, decimals);
  const number = text + suffix;
  const offset = cursor === token.endIndex ? number.length : cursor - token.startIndex;
  const nextSign = needsMultiplicationSign(token, tokens[index + 1]) ? '×' : '';
  return {
    before: expression.slice(0, token.startIndex) + prefix + number.slice(0, offset),
    after: number.slice(offset) + nextSign + expression.slice(token.endIndex),
  };
}

export function insertText({ before, after }: EditBuffer, text: string): EditBuffer {
  return { before: before + text, after };
}

function getSignBetweenNumbers(left: string, right: string): string {
  return getLastToken(left)?.kind === 'number' && getFirstToken(right)?.kind === 'number'
    ? '×'
    : '';
}

/** Unlike insertText, keeps a number at either end of `fragment` apart from a number beside it. */
export function insertFragment({ before, after }: EditBuffer, fragment: string): EditBuffer {
  return {
    before: before + getSignBetweenNumbers(before, fragment) + fragment,
    after: getSignBetweenNumbers(fragment, after) + after,
  };
}

/** Deletes one character of a number, or any other token whole. */
export function deleteBackward({ before, after }: EditBuffer): EditBuffer {
  const token = getLastToken(before);
  const endIndex = token?.kind === 'number' ? -1 : token?.startIndex;
  return { before: before.slice(0, endIndex), after };
}
