import { tokenizeExpression, type Token } from '../tokenizeExpression';
import { isGroupStart } from './tokenQueries';

/** Replaces each closed group by one close-parenthesis token that spans the whole group. */
function collapseGroups(tokens: Token[]): Token[] {
  const collapsedTokens: Token[] = [];
  const openIndexes: number[] = [];
  for (const token of tokens) {
    const openIndex = token.kind === 'close-parenthesis' ? openIndexes.pop() : undefined;
    if (openIndex === undefined) {
      if (isGroupStart(token)) openIndexes.push(collapsedTokens.length);
      collapsedTokens.push(token);
    } else {
      const [{ startIndex }] = collapsedTokens.splice(openIndex);
      collapsedTokens.push({ ...token, startIndex });
    }
  }
  return collapsedTokens;
}

/** Returns the index of the first token of the power, such as `2^-3!`, that ends at `lastIndex`. */
function findPowerStart(tokens: Token[], lastIndex: number): number {
  let index = lastIndex;
  while (index > 0 && tokens[index].kind === 'postfix') index -= 1;
  const caretIndex = tokens[index - 1]?.text === '-' ? index - 2 : index - 1;
  const isExponent = caretIndex > 0 && tokens[caretIndex].text === '^';
  return isExponent ? findPowerStart(tokens, caretIndex - 1) : index;
}

/** `^` is right-associative, so the square of `2^3` has to be written `(2^3)^2`. */
export function parenthesizeTrailingPower(expression: string): string {
  const tokens = collapseGroups(tokenizeExpression(expression));
  const powerTokens = tokens.slice(findPowerStart(tokens, tokens.length - 1));
  if (!powerTokens.some(({ text }) => text === '^')) return expression;
  const { startIndex } = powerTokens[0];
  return `${expression.slice(0, startIndex)}(${expression.slice(startIndex)})`;
}
