import type { Decimal } from '@/lib/number/decimal';

import {
  parseValueToken,
  tokenizeExpression,
  type Token,
  type TokenKind,
} from '../tokenizeExpression';

function hasKind(token: Token | undefined, kinds: TokenKind[]): boolean {
  return token !== undefined && kinds.includes(token.kind);
}

export function isGroupStart(token: Token | undefined): boolean {
  return hasKind(token, ['open-parenthesis', 'function']);
}

export function isNumeric(token: Token | undefined): boolean {
  return hasKind(token, ['number', 'value']);
}

function isOperandStart(token: Token | undefined): boolean {
  return isNumeric(token) || isGroupStart(token) || hasKind(token, ['constant']);
}

export function isOperandEnd(token: Token | undefined): boolean {
  return isNumeric(token) || hasKind(token, ['constant', 'postfix', 'close-parenthesis']);
}

/** Two adjacent numbers, as in `1.52.5`, are an error and not a product. */
export function isImplicitProduct(left: Token | undefined, right: Token | undefined): boolean {
  const areBothNumbers = left?.kind === 'number' && right?.kind === 'number';
  return isOperandEnd(left) && isOperandStart(right) && !areBothNumbers;
}

export function getFirstToken(expression: string): Token | undefined {
  return tokenizeExpression(expression).shift();
}

export function getLastToken(expression: string): Token | undefined {
  return tokenizeExpression(expression).pop();
}

export function countOpenGroups(expression: string): number {
  return expression.split('(').length - expression.split(')').length;
}

export function removeTrailingOperators(expression: string): string {
  if (getLastToken(expression.slice(-1))?.kind !== 'operator') return expression;
  const tokens = tokenizeExpression(expression).filter(({ kind }) => kind !== 'operator');
  return expression.slice(0, tokens.pop()?.endIndex ?? 0);
}

/** Returns the value of an expression that consists of one value token, otherwise null. */
export function getLoneValue(expression: string): Decimal | null {
  if (!expression.endsWith(']')) return null;
  const tokens = tokenizeExpression(expression);
  return tokens.length === 1 && tokens[0].kind === 'value' ? parseValueToken(tokens[0].text) : null;
}
