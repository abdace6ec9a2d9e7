/*
 * Grammar, lowest precedence first:
 *
 *   sum     = product (("+" | "-") product)*
 *   product = unary (("×" | "÷") unary | power)*     adjacent operands multiply
 *   unary   = ("+" | "-") unary | power
 *   power   = postfix ("^" unary)?
 *   postfix = operand ("!" | "%")*
 *   operand = number | value | constant | variable | function group | "(" group
 *   group   = sum (")" | end of input)
 */
import { CalculationError } from '@/lib/CalculationError';
import { Decimal, PI } from '@/lib/number/decimal';

import { assertWithinLimits } from './limits';
import {
  type FunctionName,
  parseValueToken,
  type Token,
  tokenizeExpression,
  type TokenKind,
} from './tokenizeExpression';

export type BinaryOperator = '+' | '-' | '×' | '÷' | '^';

export type BinaryNode = {
  kind: 'binary';
  operator: BinaryOperator;
  /** Index of the operator in the expression, or null for an implicit multiplication. */
  operatorIndex: number | null;
  left: ExpressionNode;
  right: ExpressionNode;
};

export type ExpressionNode =
  | { kind: 'number'; value: Decimal }
  | { kind: 'variable' }
  | { kind: 'group' | 'negation' | 'factorial' | 'percent'; operand: ExpressionNode }
  | { kind: 'function'; name: FunctionName; argument: ExpressionNode }
  | BinaryNode;

type TokenStream = { tokens: readonly Token[]; index: number };

const EULER_NUMBER = new Decimal('2.7182818284590452353602874713526624977572470937000');
const OPERAND_START_KINDS = new Set<TokenKind>([
  'number',
  'value',
  'constant',
  'variable',
  'function',
  'open-parenthesis',
]);

function peekToken(stream: TokenStream): Token | undefined {
  return stream.tokens[stream.index];
}

function readToken(stream: TokenStream): Token {
  const token = peekToken(stream);
  if (!token) throw new CalculationError('invalid-input');
  stream.index += 1;
  return token;
}

function parseSum(stream: TokenStream): ExpressionNode {
  let left = parseProduct(stream);
  while (true) {
    const operator = peekToken(stream)?.text;
    if (operator !== '+' && operator !== '-') return left;
    const operatorIndex = readToken(stream).startIndex;
    left = { kind: 'binary', operator, operatorIndex, left, right: parseProduct(stream) };
  }
}

function parseProduct(stream: TokenStream): ExpressionNode {
  let left = parseUnary(stream);
  while (true) {
    const token = peekToken(stream);
    const operator = token?.text;
    if (operator === '×' || operator === '÷') {
      const operatorIndex = readToken(stream).startIndex;
      left = { kind: 'binary', operator, operatorIndex, left, right: parseUnary(stream) };
    } else if (token && OPERAND_START_KINDS.has(token.kind)) {
      left = {
        kind: 'binary',
        operator: '×',
        operatorIndex: null,
        left,
        right: parsePower(stream),
      };
    } else {
      return left;
    }
  }
}

function parseUnary(stream: TokenStream): ExpressionNode {
  const sign = peekToken(stream)?.text;
  if (sign !== '+' && sign !== '-') return parsePower(stream);
  readToken(stream);
  const operand = parseUnary(stream);
  return sign === '-' ? { kind: 'negation', operand } : operand;
}

function parsePower(stream: TokenStream): ExpressionNode {
  const left = parsePostfix(stream);
  if (peekToken(stream)?.text !== '^') return left;
  const operatorIndex = readToken(stream).startIndex;
  return { kind: 'binary', operator: '^', operatorIndex, left, right: parseUnary(stream) };
}

function parsePostfix(stream: TokenStream): ExpressionNode {
  let operand = parseOperand(stream);
  while (peekToken(stream)?.kind === 'postfix') {
    operand = { kind: readToken(stream).text === '!' ? 'factorial' : 'percent', operand };
  }
  return operand;
}

function parseOperand(stream: TokenStream): ExpressionNode {
  const { kind, text } = readToken(stream);
  switch (kind) {
    case 'number':
      // "2E" is incomplete. Adjacent numbers, as in 1.2.3, are a typing error and not a product.
      if (Number.isNaN(Number(text)) || peekToken(stream)?.kind === 'number') {
        throw new CalculationError('invalid-input');
      }
      return { kind: 'number', value: new Decimal(text) };
    case 'value':
      return { kind: 'number', value: parseValueToken(text) };
    case 'constant':
      return { kind: 'number', value: text === 'π' ? PI : EULER_NUMBER };
    case 'variable':
      return { kind: 'variable' };
    case 'function':
      return {
        kind: 'function',
        name: text.slice(0, -1) as FunctionName,
        argument: parseGroup(stream),
      };
    case 'open-parenthesis':
      return { kind: 'group', operand: parseGroup(stream) };
    default:
      throw new CalculationError('invalid-input');
  }
}

function parseGroup(stream: TokenStream): ExpressionNode {
  const sum = parseSum(stream);
  if (peekToken(stream) && readToken(stream).kind !== 'close-parenthesis') {
    throw new CalculationError('invalid-input');
  }
  return sum;
}

/**
 * Returns the syntax tree, in which the letter `variableName` is an operand.
 * Throws a CalculationError for a syntax error or an exceeded limit.
 */
export function parseExpression(expression: string, variableName?: string): ExpressionNode {
  assertWithinLimits(expression);
  const stream = { tokens: tokenizeExpression(expression, variableName), index: 0 };
  const tree = parseSum(stream);
  if (peekToken(stream)) throw new CalculationError('invalid-input');
  return tree;
}
