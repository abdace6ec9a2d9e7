import { SIGNIFICANT_DIGITS } from '@/lib/number/decimal';
import { convertSeparators, type NumberFormat } from '@/lib/number/numberFormat';
import { toSignificantText } from '@/lib/number/plainText';

import type { AngleUnit } from '../angleUnit';
import { MAX_EXPRESSION_LENGTH } from '../limits';
import { tokenizeExpression, type Token } from '../tokenizeExpression';
import { calculatePreview } from './describeValue';
import { needsParentheses } from './tokenNotation';
import { getLoneValue, isImplicitProduct } from './tokenQueries';

function formatToken(token: Token, index: number, tokens: Token[]): string {
  // Without its sign, the product `2e-3` would be pasted as 0.002.
  const sign = isImplicitProduct(tokens[index - 1], token) ? '×' : '';
  // An operand keeps its guard digits, or the pasted expression would leave a rounding residue.
  const text = token.kind === 'value' ? token.text.slice(1, -1) : token.text;
  return sign + (needsParentheses(tokens, index) ? `(${text})` : text);
}

/** Returns text that has the value of `expression` when it is pasted in `numberFormat`. */
export function formatClipboardText(
  expression: string,
  numberFormat: NumberFormat,
  angleUnit: AngleUnit,
): string {
  const expressionText = tokenizeExpression(expression).map(formatToken).join('');
  // Value tokens can expand beyond the length that Paste accepts, so the result replaces such text.
  const value =
    expressionText.length > MAX_EXPRESSION_LENGTH
      ? calculatePreview(expression, angleUnit)
      : getLoneValue(expression);
  const plainText = value ? toSignificantText(value, SIGNIFICANT_DIGITS) : expressionText;
  return convertSeparators(plainText, numberFormat);
}
