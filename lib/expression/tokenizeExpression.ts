import { Decimal } from '@/lib/number/decimal';

export const FUNCTION_NAMES = [
  'sin',
  'cos',
  'tan',
  'asin',
  'acos',
  'atan',
  'sinh',
  'cosh',
  'tanh',
  'asinh',
  'acosh',
  'atanh',
  'ln',
  'log',
  '√',
  '∛',
  'abs',
] as const;

export type FunctionName = (typeof FUNCTION_NAMES)[number];

export type TokenKind =
  /** Typed digits, complete (`6.02E23`) or not (`.`, `2E-`). */
  | 'number'
  /** A result or memory value with its sign and guard digits, such as `[-1.5E-30]`. */
  | 'value'
  /** `π` or `e`. */
  | 'constant'
  /** The `x` of a graphed function. */
  | 'variable'
  /** A function name with its opening parenthesis, such as `sin(`. */
  | 'function'
  /** `+`, `-`, `×`, `÷` or `^`. */
  | 'operator'
  /** `!` or `%`. */
  | 'postfix'
  | 'open-parenthesis'
  | 'close-parenthesis'
  | 'unknown';

export type Token = {
  kind: TokenKind;
  /** The source text, with the minus sign U+2212 replaced by `-`. */
  text: string;
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
};

const SYMBOL_KINDS = new Map<string, TokenKind>([
  ['π', 'constant'],
  ['e', 'constant'],
  ['+', 'operator'],
  ['-', 'operator'],
  ['×', 'operator'],
  ['÷', 'operator'],
  ['^', 'operator'],
  ['!', 'postfix'],
  ['%', 'postfix'],
  ['(', 'open-parenthesis'],
  [')', 'close-parenthesis'],
  ...FUNCTION_NAMES.map((name) => [`${name}(`, 'function'] as const),
]);

const NUMBER_PATTERN = /(?:\d+\.?\d*|\.\d*)(?:E[+-]?\d*)?/;
export const VALUE_TOKEN_PATTERN = /\[-?\d+(?:\.\d+)?(?:E[+-]?\d+)?\]/g;
// Operators come first, so that the most frequent tokens skip the function names.
const TOKEN_PATTERN = new RegExp(
  `[-+×÷()]|${NUMBER_PATTERN.source}|${VALUE_TOKEN_PATTERN.source}|(?:${FUNCTION_NAMES.join('|')})\\(|[^]`,
  'g',
);

function getTokenKind(text: string): TokenKind {
  if ('0123456789.'.includes(text[0])) return 'number';
  return SYMBOL_KINDS.get(text) ?? (text.length > 1 ? 'value' : 'unknown');
}

/** Splits `expression` into tokens that cover it without gaps. Never throws. */
export function tokenizeExpression(expression: string, variableName?: string): Token[] {
  const texts = expression.replace(/−/g, '-').match(TOKEN_PATTERN) ?? [];
  let endIndex = 0;
  return texts.map((text) => {
    const startIndex = endIndex;
    endIndex += text.length;
    const kind = text === variableName ? 'variable' : getTokenKind(text);
    return { kind, text, startIndex, endIndex };
  });
}

/** Returns the text of a 'value' token that holds every digit of `value`. */
export function createValueToken(value: Decimal): string {
  return `[${value.toString().replace(/e\+?/, 'E')}]`;
}

/** The inverse of createValueToken. */
export function parseValueToken(text: string): Decimal {
  return new Decimal(text.slice(1, -1));
}
