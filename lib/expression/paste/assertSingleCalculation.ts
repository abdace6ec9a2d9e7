import { InputError } from '@/lib/InputError';

import {
  endsOperand,
  findNeighborIndex,
  getDepthChange,
  hasKind,
  isAttached,
  isNumeric,
  isProse,
  isSuperscript,
  startsOperand,
  type PastedToken,
} from './pastedToken';
import { PASTE_MESSAGES } from './pasteMessages';

/** Functions that the calculator lacks, and that people also write without parentheses. */
const UNSUPPORTED_FUNCTION_PATTERN =
  /^(?:(?:a|ar|arc)?(?:cot|sec|csc|cosec|tg|ctg)h?|arc?(?:sin|cos|tan)h|exp|lg)$/i;

function isUnknownFunction(token: PastedToken, next: PastedToken | undefined): boolean {
  if (token.kind !== 'word' || !startsOperand(next)) return false;
  const isCall = hasKind(next, 'open-parenthesis') && isAttached(next);
  return isCall || UNSUPPORTED_FUNCTION_PATTERN.test(token.source);
}

/** The parentheses of "42.50 (2 items)" and "120 (15%)" hold a remark, not a factor. */
function opensRemark(tokens: PastedToken[], index: number): boolean {
  if (tokens[index].kind !== 'open-parenthesis' || isAttached(tokens[index])) return false;
  const innerTokens = tokens.slice(index + 1);
  const closeIndex = innerTokens.findIndex(({ kind }) => kind === 'close-parenthesis');
  return (
    innerTokens.slice(0, closeIndex).some(isProse) || innerTokens[closeIndex - 1]?.text === '%'
  );
}

/** Whether the operand at `index` multiplies the operand that ends directly before it. */
function isImplicitProduct(tokens: PastedToken[], index: number): boolean {
  const [previous, token] = tokens.slice(index - 1, index + 1);
  if (token.kind !== 'number') return !opensRemark(tokens, index);
  return isAttached(token) && previous.kind !== 'number' && !isSuperscript(previous);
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
  const token = tokens[index];
  if (token.text === '^' || token.kind === 'postfix') {
    // The base in "3x^2" is the word, not the 3. And "2²!" would become "2^2!", another value.
    return !endsOperand(tokens[index - 1]) || isSuperscript(tokens[index - 1]);
  }
  const isSign = token.text === '-' || token.text === '+';
  const needsOperand = hasKind(token, 'operator', 'close-parenthesis') && !isSign;
  return needsOperand && !endsOperand(tokens[findNeighborIndex(tokens, index, -1)]);
}

/** Throws an InputError that names the cause. Parentheses may be left open, as on the keypad. */
export function assertSingleCalculation(tokens: PastedToken[], messages = PASTE_MESSAGES): void {
  if (!tokens.some(isNumeric)) throw new InputError(messages.noNumber);

  let depth = 0;
  tokens.forEach((token, index) => {
    depth += getDepthChange(token);
    if (isUnknownFunction(token, tokens[index + 1])) {
      throw new InputError(messages.describeUnknownFunction(token.source));
    }
    if (startsSeparateNumber(tokens, index)) throw new InputError(messages.separateNumbers);
    if (depth < 0 || lacksLeftOperand(tokens, index)) {
      throw new InputError(messages.describeUnexpectedText(token.source));
    }
  });
}
