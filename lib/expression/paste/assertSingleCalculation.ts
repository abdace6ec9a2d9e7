import { InputError } from '@/lib/InputError';

import { PASTE_MESSAGES } from './pasteMessages';
import {
  endsOperand,
  findNeighborIndex,
  hasKind,
  isAttached,
  isNumeric,
  startsOperand,
  type PastedToken,
} from './pastedToken';

/** Functions that the calculator lacks, and that people also write without parentheses. */
const UNSUPPORTED_FUNCTION_PATTERN =
  /^(?:(?:a|ar|arc)?(?:cot|sec|csc|cosec|tg|ctg)h?|arc?(?:sin|cos|tan)h|exp|lg|log[₀-₉]+)$/i;

function isUnknownFunction(token: PastedToken, next: PastedToken | undefined): boolean {
  if (token.kind !== 'word' || !startsOperand(next)) return false;
  const isCall = hasKind(next, 'open-parenthesis') && isAttached(next);
  return isCall || UNSUPPORTED_FUNCTION_PATTERN.test(token.source);
}

/** Whether the operand at `index` multiplies the operand that ends directly before it. */
function isImplicitProduct(tokens: PastedToken[], index: number): boolean {
  const token = tokens[index];
  if (token.kind === 'number') {
    const previous = tokens[index - 1];
    return isAttached(token) && previous.kind !== 'number' && !previous.text.startsWith('^');
  }
  if (token.kind !== 'open-parenthesis' || isAttached(token)) return true;

  // The parentheses of "42.50 (incl. 19% VAT)" and "120 (15%)" hold a remark, not a factor.
  const boundaryIndex = tokens.findIndex(
    (candidate, candidateIndex) =>
      candidateIndex > index && hasKind(candidate, 'word', 'ignored', 'close-parenthesis'),
  );
  if (boundaryIndex === -1) return true;
  return (
    tokens[boundaryIndex].kind === 'close-parenthesis' && tokens[boundaryIndex - 1].text !== '%'
  );
}

function startsSeparateNumber(tokens: PastedToken[], index: number): boolean {
  const token = tokens[index];
  if (!startsOperand(token) && token.kind !== 'operator') return false;

  const previousIndex = findNeighborIndex(tokens, index, -1);
  if (previousIndex === -1) return false;
  const previous = tokens[previousIndex];
  const proseKinds = tokens.slice(previousIndex + 1, index).map(({ kind }) => kind);
  if (proseKinds.includes('equals')) return true;

  // "1/2 1/4" is two fractions, not 1 divided by the mixed number "2 1/4".
  if (previous.source === '/' && isAttached(token)) return /\d\/\d/.test(token.source);
  if (!endsOperand(previous)) return false;
  // "5; -3" is a list, not a subtraction.
  if (token.kind === 'operator') return token.text === '-' && proseKinds.includes('delimiter');
  return proseKinds.length > 0 || !isImplicitProduct(tokens, index);
}

function lacksLeftOperand(tokens: PastedToken[], index: number): boolean {
  const { kind, text } = tokens[index];
  if (kind !== 'close-parenthesis' && (kind !== 'operator' || text === '-')) return false;
  // The base in "3x^2" is the word, not the number before it.
  if (text === '^' && hasKind(tokens[index - 1], 'word')) return true;
  return !endsOperand(tokens[findNeighborIndex(tokens, index, -1)]);
}

/** Throws an InputError that names the cause. Parentheses may be left open, as on the keypad. */
export function assertSingleCalculation(tokens: PastedToken[]): void {
  if (!tokens.some(isNumeric)) throw new InputError(PASTE_MESSAGES.noNumber);

  let depth = 0;
  tokens.forEach((token, index) => {
    if (token.kind === 'open-parenthesis') depth += 1;
    if (token.kind === 'close-parenthesis') depth -= 1;

    if (isUnknownFunction(token, tokens[index + 1])) {
      throw new InputError(PASTE_MESSAGES.describeUnknownFunction(token.source));
    }
    if (startsSeparateNumber(tokens, index)) throw new InputError(PASTE_MESSAGES.separateNumbers);
    if (depth < 0 || lacksLeftOperand(tokens, index)) {
      throw new InputError(PASTE_MESSAGES.describeUnexpectedText(token.source));
    }
  });
}
