import type { Token } from '../tokenizeExpression';
import { insertText, type EditBuffer } from './editBuffer';
import { getFirstToken, getLastToken } from './tokenQueries';

function getNumberText(token: Token | undefined): string {
  return token?.kind === 'number' ? token.text : '';
}

/** Returns the parts of the number at the cursor. Both are empty when no number touches it. */
function splitCurrentNumber({ before, after }: EditBuffer) {
  const head = getNumberText(getLastToken(before));
  // The leading zero makes a tail that starts with its exponent, as in "2|E5", a number token.
  const tail = getNumberText(getFirstToken(`0${after}`)).slice(1);
  return { head, tail };
}

export function insertDigit(buffer: EditBuffer, digit: string): EditBuffer {
  const { head, tail } = splitCurrentNumber(buffer);
  const replacesZero = head === '0' && !/^\d/.test(tail);
  const before = replacesZero ? buffer.before.slice(0, -1) : buffer.before;
  return insertText({ ...buffer, before }, digit);
}

export function insertDecimalSeparator(buffer: EditBuffer): EditBuffer {
  const { head, tail } = splitCurrentNumber(buffer);
  if (/[.E]/.test(head) || tail.includes('.')) return buffer;
  return insertText(buffer, head === '' ? '0.' : '.');
}

export function insertExponentMarker(buffer: EditBuffer): EditBuffer {
  const { head, tail } = splitCurrentNumber(buffer);
  if (head.includes('E') || /[.E]/.test(tail)) return buffer;
  return insertText(buffer, head === '' ? '1E' : 'E');
}
