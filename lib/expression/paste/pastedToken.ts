import type { TokenKind } from '../tokenizeExpression';

/** Kinds of token that do not reach the expression. */
type ProseKind =
  /** Text that the user is told was left out. */
  | 'word'
  /** A line break or punctuation mark that can stand between the numbers of a list. */
  | 'delimiter'
  | 'equals'
  /** Text without effect on the value, such as a currency symbol or a quotation mark. */
  | 'ignored';

export type PastedToken = {
  /** Unlike in a stored expression, a 'function' token does not include its parenthesis. */
  kind: Exclude<TokenKind, 'value' | 'variable' | 'unknown'> | ProseKind;
  /** The characters that were pasted. */
  source: string;
  /** The same token in the syntax of a stored expression. */
  text: string;
  hasLeadingSpace: boolean;
};

/** `token` is undefined before the first token and after the last. */
export function hasKind(token: PastedToken | undefined, ...kinds: PastedToken['kind'][]): boolean {
  return token !== undefined && kinds.includes(token.kind);
}

export function isProse(token: PastedToken | undefined): boolean {
  return hasKind(token, 'word', 'delimiter', 'equals', 'ignored');
}

export function isNumeric(token: PastedToken | undefined): boolean {
  return hasKind(token, 'number', 'constant');
}

export function startsOperand(token: PastedToken | undefined): boolean {
  return isNumeric(token) || hasKind(token, 'function', 'open-parenthesis');
}

export function endsOperand(token: PastedToken | undefined): boolean {
  return isNumeric(token) || hasKind(token, 'postfix', 'close-parenthesis');
}

/** A superscript is a postfix token whose text is a whole exponent, such as "^-3". */
export function isSuperscript(token: PastedToken | undefined): boolean {
  return token?.kind === 'postfix' && token.text.startsWith('^');
}

/** Whether `token` follows the previous token without a space. */
export function isAttached(token: PastedToken | undefined): boolean {
  return token !== undefined && !token.hasLeadingSpace;
}

export function getDepthChange({ kind }: PastedToken): number {
  if (kind === 'open-parenthesis') return 1;
  return kind === 'close-parenthesis' ? -1 : 0;
}

/** Returns the index of the nearest token that is not prose, which may be out of range. */
export function findNeighborIndex(tokens: PastedToken[], index: number, step: 1 | -1): number {
  let neighborIndex = index + step;
  while (isProse(tokens[neighborIndex])) neighborIndex += step;
  return neighborIndex;
}
