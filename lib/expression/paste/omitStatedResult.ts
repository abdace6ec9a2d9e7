import { isNumeric, isProse, type PastedToken } from './pastedToken';

function isSingleNumber(tokens: PastedToken[]): boolean {
  const mathTokens = tokens.filter((token) => !isProse(token) && token.text !== '%');
  const unsignedTokens = mathTokens[0]?.text === '-' ? mathTokens.slice(1) : mathTokens;
  return unsignedTokens.length === 1 && unsignedTokens[0].kind === 'number';
}

/**
 * Removes the "= 5" of "2 + 3 = 5", because the calculator gives its own result.
 * "1 EUR = 1.08 USD" has no calculation on the left, so it keeps its two numbers.
 */
export function omitStatedResult(tokens: PastedToken[]): PastedToken[] {
  const equalsIndex = tokens.map(({ kind }) => kind).lastIndexOf('equals');
  if (equalsIndex === -1) return tokens;

  const leftTokens = tokens.slice(0, equalsIndex);
  const hasCalculation = leftTokens.some(isNumeric) && !isSingleNumber(leftTokens);
  return hasCalculation && isSingleNumber(tokens.slice(equalsIndex)) ? leftTokens : tokens;
}
