import {
  endsOperand,
  findNeighborIndex,
  hasKind,
  isAttached,
  isNumeric,
  startsOperand,
  type PastedToken,
} from './pastedToken';

type TokenPredicate = (tokens: PastedToken[], index: number) => boolean;
type ProseRule = (tokens: PastedToken[]) => PastedToken[];

/** A parenthesis of a pair that encloses no number: "Total (net)". */
function isProseParenthesis(tokens: PastedToken[], index: number): boolean {
  const isParenthesis = (token?: PastedToken) =>
    hasKind(token, 'open-parenthesis', 'close-parenthesis');
  if (!isParenthesis(tokens[index])) return false;

  const { kind } = tokens[index];
  const innerTokens =
    kind === 'open-parenthesis' ? tokens.slice(index + 1) : tokens.slice(0, index).reverse();
  const boundary = innerTokens.find((token) => isNumeric(token) || isParenthesis(token));
  return isParenthesis(boundary) && boundary?.kind !== kind;
}

function startsSignedOperand(tokens: PastedToken[], index: number): boolean {
  return (
    startsOperand(tokens[index]) || (tokens[index]?.text === '-' && isAttached(tokens[index + 1]))
  );
}

/** An "x" that does not stand between two operands: "x = 5", "2x + 3". */
function isLetterX(tokens: PastedToken[], index: number): boolean {
  if (tokens[index].source.toLowerCase() !== 'x') return false;
  const hasLeftOperand = endsOperand(tokens[findNeighborIndex(tokens, index, -1)]);
  return !hasLeftOperand || !startsSignedOperand(tokens, findNeighborIndex(tokens, index, 1));
}

/** An "e" that is not Euler's number: "Vitamin E", "5 e 6", the unfinished exponent of "2E". */
function isLetterE(tokens: PastedToken[], index: number): boolean {
  const { source } = tokens[index];
  const previous = tokens[index - 1];
  const next = tokens[index + 1];
  if (hasKind(previous, 'operator', 'function')) return false;
  if (source === 'e') return hasKind(next, 'word', 'number') && !isAttached(next);
  return source === 'E' && [previous, next].some((token) => hasKind(token, 'word', 'number'));
}

/** A function name that nothing numeric follows: "tan shoes", "Log: 5". */
function isProseFunctionName(tokens: PastedToken[], index: number): boolean {
  const next = tokens[index + 1];
  const isCalled = startsOperand(next) || hasKind(next, 'operator', 'postfix');
  return tokens[index].kind === 'function' && !isCalled;
}

/** An operator that belongs to the word after it: "$5/month", "Tax - total: 5", "5 + tax". */
function isWordOperator(tokens: PastedToken[], index: number): boolean {
  const [operator, word, tokenAfterWord] = tokens.slice(index, index + 3);
  if (operator.kind !== 'operator' || !hasKind(word, 'word')) return false;

  const hasLeftOperand = endsOperand(tokens[findNeighborIndex(tokens, index, -1)]);
  if (!hasLeftOperand) return hasKind(tokens[index - 1], 'word') && !isAttached(word);

  const isSuffix = '-/'.includes(operator.source) && isAttached(operator) && isAttached(word);
  if (isSuffix) return !(startsOperand(tokenAfterWord) && isAttached(tokenAfterWord));
  return !startsSignedOperand(tokens, findNeighborIndex(tokens, index, 1));
}

/** Marks a "!" or "%" without an operand: "Thanks!", "Rate in %". */
function markProsePostfixes(tokens: PastedToken[]): PastedToken[] {
  let hasOperand = false;
  return tokens.map((token) => {
    if (token.kind !== 'postfix') hasOperand = endsOperand(token);
    return !hasOperand && ['!', '%'].includes(token.text) ? { ...token, kind: 'word' } : token;
  });
}

function markTrailingOperators(tokens: PastedToken[]): PastedToken[] {
  const markedTokens = [...tokens];
  let index = findNeighborIndex(tokens, tokens.length, -1);
  while (hasKind(tokens[index], 'operator')) {
    markedTokens[index] = { ...tokens[index], kind: 'word' };
    index = findNeighborIndex(tokens, index, -1);
  }
  return markedTokens;
}

function createProseRule(isMatch: TokenPredicate, kind: 'word' | 'ignored'): ProseRule {
  return (tokens) =>
    tokens.map((token, index) => (isMatch(tokens, index) ? { ...token, kind } : token));
}

/** Each rule sees the result of the rules before it. */
const PROSE_RULES: readonly ProseRule[] = [
  createProseRule(isProseParenthesis, 'ignored'),
  createProseRule(isLetterX, 'word'),
  createProseRule(isLetterE, 'word'),
  createProseRule(isProseFunctionName, 'word'),
  markProsePostfixes,
  createProseRule(isWordOperator, 'ignored'),
  markTrailingOperators,
];

/** Turns the tokens that look like mathematics, but are not in their context, into prose. */
export function markProse(pastedTokens: PastedToken[]): PastedToken[] {
  return PROSE_RULES.reduce((tokens, applyRule) => applyRule(tokens), pastedTokens);
}
