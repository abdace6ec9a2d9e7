import { toRoundedText } from '@/lib/number/plainText';

import { parseValueToken, type Token } from '../tokenizeExpression';
import { isGroupStart, isImplicitProduct, isNumeric } from './tokenQueries';

/** A token's text, and the `×` and parentheses that make it read as it is evaluated. */
type TokenNotation = { prefix: string; text: string; suffix: string };

/** Whether the token is a negative value whose sign would be read as an operator. */
export function needsParentheses(tokens: Token[], index: number): boolean {
  const isFirstInGroup = index === 0 || isGroupStart(tokens[index - 1]);
  const precedesTighterOperator = ['^', '!', '%'].includes(tokens[index + 1]?.text);
  return tokens[index].text.startsWith('[-') && (!isFirstInGroup || precedesTighterOperator);
}

/** Whether an implicit product would be read as one number without its sign: `2` `[7]`, or `2e3`. */
export function needsMultiplicationSign(
  left: Token | undefined,
  right: Token | undefined,
): boolean {
  return isImplicitProduct(left, right) && (isNumeric(right) || right?.text === 'e');
}

/** Returns the token as it is displayed, in the dot format and without grouping. */
export function getDisplayNotation(
  tokens: Token[],
  index: number,
  decimals: number,
): TokenNotation {
  const token = tokens[index];
  const sign = needsMultiplicationSign(tokens[index - 1], token) ? '×' : '';
  const text =
    token.kind === 'value' ? toRoundedText(parseValueToken(token.text), decimals) : token.text;

  return needsParentheses(tokens, index)
    ? { prefix: `${sign}(`, text, suffix: ')' }
    : { prefix: sign, text, suffix: '' };
}
