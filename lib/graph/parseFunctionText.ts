import { parseExpression, type ExpressionNode } from '@/lib/expression/parseExpression';
import { assertSingleCalculation } from '@/lib/expression/paste/assertSingleCalculation';
import { joinTokens } from '@/lib/expression/paste/joinTokens';
import { isAttached, isProse, type PastedToken } from '@/lib/expression/paste/pastedToken';
import { createSyntaxMessages } from '@/lib/expression/paste/pasteMessages';
import { tokenizePastedText } from '@/lib/expression/paste/tokenizePastedText';
import { VARIABLE_TOKEN_RULES } from '@/lib/expression/paste/tokenRules';
import { catchInputError, EmptyInputError, InputError } from '@/lib/InputError';
import { normalizeCharacters } from '@/lib/number/normalizeCharacters';

import { expandAbsoluteValues, expandExponentials } from './expandNotation';

const MESSAGES = createSyntaxMessages('function');
const INCOMPLETE_MESSAGE = 'A number or x is missing';

/** Matches "y =", "y1 =" and "f(x) =". */
const LEFT_SIDE_PATTERN = /^\s*(?:y\d?|[a-z]\d?\s*\(\s*x\s*\))\s*=/i;

function assertKnownToken(token: PastedToken, index: number, tokens: PastedToken[]): void {
  const { kind, source } = token;
  if (kind === 'word') throw new InputError(`Unknown name “${source}”`);
  if (isProse(token)) throw new InputError(MESSAGES.describeUnexpectedText(source));
  // Text copied from a document loses its superscripts, so "x2" may be a power or a product.
  if (kind === 'number' && isAttached(token) && tokens[index - 1]?.text === 'x') {
    throw new InputError('Put ^ or * between x and the number after it');
  }
}

/** Parses a function of x, typed in the dot format. Throws an InputError that names the cause. */
export function parseFunctionText(text: string): ExpressionNode {
  const rightSide = normalizeCharacters(text).replace(LEFT_SIDE_PATTERN, '').trim();
  if (rightSide === '') throw new EmptyInputError('Enter a function of x');

  const expandedText = expandExponentials(expandAbsoluteValues(rightSide));
  const tokens = tokenizePastedText(expandedText, VARIABLE_TOKEN_RULES, MESSAGES);
  tokens.forEach(assertKnownToken);
  assertSingleCalculation(tokens, { ...MESSAGES, noNumber: INCOMPLETE_MESSAGE });

  const expression = joinTokens(tokens);
  const { value: tree } = catchInputError(() => parseExpression(expression, 'x'));
  if (!tree) throw new InputError(INCOMPLETE_MESSAGE);
  return tree;
}
