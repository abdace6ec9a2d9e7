import { SIGNIFICANT_DIGITS } from '@/lib/number/decimal';
import { convertSeparators, type NumberFormat } from '@/lib/number/numberFormat';
import { toSignificantText } from '@/lib/number/plainText';

import { tokenizeExpression, type Token } from '../tokenizeExpression';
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
export function formatClipboardText(expression: string, numberFormat: NumberFormat): string {
  const loneValue = getLoneValue(expression);
  const plainText = loneValue
    ? toSignificantText(loneValue, SIGNIFICANT_DIGITS)
    : tokenizeExpression(expression).map(formatToken).join('');
  return convertSeparators(plainText, numberFormat);
}
