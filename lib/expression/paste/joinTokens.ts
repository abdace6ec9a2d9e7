import { InputError } from '@/lib/InputError';

import { endsOperand, getDepthChange, hasKind, isAttached, type PastedToken } from './pastedToken';
import { PASTE_MESSAGES } from './pasteMessages';

const ROOT_SIGNS = ['√', '∛'];

/** Whether `next` could be part of the argument: "sin π/6" and "ln 2^3" have two readings. */
function mayExtendArgument(functionToken: PastedToken, next: PastedToken | undefined): boolean {
  if (next === undefined) return false;
  if (next.text === '!' || next.text === '%') return true;
  // A root sign takes the nearest number by convention, as in "√3/2".
  if (ROOT_SIGNS.includes(functionToken.text)) return false;
  if (next.kind === 'constant' || next.text.startsWith('^')) return true;
  return isAttached(next) && (next.text === '÷' || next.text === '(');
}

/** Returns `tokens.length` when the parenthesis at `openIndex` is not closed. */
function findCloseIndex(tokens: PastedToken[], openIndex: number): number {
  let depth = 0;
  for (let index = openIndex; index < tokens.length; index += 1) {
    depth += getDepthChange(tokens[index]);
    if (depth === 0) return index;
  }
  return tokens.length;
}

/** Returns the index of the last token of the argument in "sin -30", "√√16" or "√sin(30)". */
function findArgumentEndIndex(tokens: PastedToken[], functionIndex: number): number {
  let endIndex = functionIndex + 1;
  while (hasKind(tokens[endIndex], 'function', 'operator')) endIndex += 1;
  if (hasKind(tokens[endIndex], 'open-parenthesis')) endIndex = findCloseIndex(tokens, endIndex);

  const functionToken = tokens[functionIndex];
  if (!endsOperand(tokens[endIndex]) || mayExtendArgument(functionToken, tokens[endIndex + 1])) {
    throw new InputError(PASTE_MESSAGES.describeAmbiguousArgument(functionToken.source));
  }
  return endIndex;
}

/** Joins tokens without prose into an expression, adding the parentheses that functions lack. */
export function joinTokens(tokens: PastedToken[]): string {
  const texts = tokens.map(({ text }) => text);
  tokens.forEach((token, index) => {
    if (token.kind === 'function' && !hasKind(tokens[index + 1], 'open-parenthesis')) {
      texts[index] += '(';
      texts[findArgumentEndIndex(tokens, index)] += ')';
    }
  });
  return texts.join('');
}
