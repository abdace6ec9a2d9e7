import { InputError } from '@/lib/InputError';
import { normalizeCharacters } from '@/lib/number/normalizeCharacters';
import { convertSeparators, type NumberFormat } from '@/lib/number/numberFormat';

import { assertWithinLimits, MAX_EXPRESSION_LENGTH } from '../limits';
import { assertSingleCalculation } from './assertSingleCalculation';
import { joinTokens } from './joinTokens';
import { markProse } from './markProse';
import { omitStatedResult } from './omitStatedResult';
import { isProse } from './pastedToken';
import { PASTE_MESSAGES } from './pasteMessages';
import { tokenizePastedText } from './tokenizePastedText';

/** Leaves room for the spaces and words around an expression of the maximum length. */
const MAX_PASTED_TEXT_LENGTH = 3 * MAX_EXPRESSION_LENGTH;

/** Spreadsheets write a base this way. In the comma format, "log(8,2)" is the logarithm of 8.2. */
const LOGARITHM_BASE_PATTERN = /log ?\( ?\d+,[1-9]\d? ?\)/i;

type PastedCalculation = {
  /** In the syntax of a stored expression. */
  expression: string;
  /** Each word once, in the order of the text. */
  omittedWords: string[];
};

/** Throws an InputError that names the cause when `text` holds no single calculation. */
export function parsePastedText(text: string, numberFormat: NumberFormat): PastedCalculation {
  if (text.length > MAX_PASTED_TEXT_LENGTH) throw new InputError(PASTE_MESSAGES.tooLong);
  if (numberFormat === 'dot' && LOGARITHM_BASE_PATTERN.test(text)) {
    throw new InputError(PASTE_MESSAGES.logarithmBase);
  }

  const dotText = normalizeCharacters(convertSeparators(text, numberFormat));
  const pastedTokens = tokenizePastedText(dotText);
  if (pastedTokens.length > MAX_EXPRESSION_LENGTH) throw new InputError(PASTE_MESSAGES.tooLong);

  const tokens = omitStatedResult(markProse(pastedTokens));
  assertSingleCalculation(tokens);

  const expression = joinTokens(tokens.filter((token) => !isProse(token)));
  assertWithinLimits(expression);

  const words = tokens
    .filter(({ kind }) => kind === 'word')
    .map(({ source }) => convertSeparators(source, numberFormat));
  return { expression, omittedWords: [...new Set(words)] };
}
