import type { EditorKey } from '@/lib/expression/editor/editorKey';

type MemoryKey = 'memory-clear' | 'memory-recall' | 'memory-add' | 'memory-subtract';
export type ModifierKey = 'second' | 'hyperbolic';
export type KeyId = EditorKey | MemoryKey | ModifierKey;

export type KeyVariant =
  'digit' | 'operator' | 'symbol' | 'function' | 'memory' | 'clear' | 'equals';

export type KeyDefinition = {
  variant: KeyVariant;
  text: string;
  spokenLabel: string;
  /** Drawn as smaller raised text, because the font has few superscript characters. */
  superscript?: string;
  rootIndex?: string;
};

function defineKey(
  variant: KeyVariant,
  text: string,
  spokenLabel = text,
  raisedText?: Pick<KeyDefinition, 'superscript' | 'rootIndex'>,
): KeyDefinition {
  return { variant, text, spokenLabel, ...raisedText };
}

const INVERSE = { superscript: '-1' };

export const KEY_DEFINITIONS: Record<KeyId, KeyDefinition> = {
  '0': defineKey('digit', '0'),
  '1': defineKey('digit', '1'),
  '2': defineKey('digit', '2'),
  '3': defineKey('digit', '3'),
  '4': defineKey('digit', '4'),
  '5': defineKey('digit', '5'),
  '6': defineKey('digit', '6'),
  '7': defineKey('digit', '7'),
  '8': defineKey('digit', '8'),
  '9': defineKey('digit', '9'),
  '.': defineKey('digit', '.', 'decimal separator'),
  backspace: defineKey('digit', 'backspace'),
  clear: defineKey('clear', 'AC', 'all clear'),
  equals: defineKey('equals', '=', 'equals'),

  '+': defineKey('operator', '+', 'plus'),
  '-': defineKey('operator', '−', 'minus'),
  '×': defineKey('operator', '×', 'multiply'),
  '÷': defineKey('operator', '÷', 'divide'),
  '%': defineKey('symbol', '%', 'percent'),
  '(': defineKey('symbol', '(', 'open parenthesis'),
  ')': defineKey('symbol', ')', 'close parenthesis'),
  parentheses: defineKey('symbol', '( )', 'parentheses'),

  second: defineKey('function', '2nd', 'second functions'),
  hyperbolic: defineKey('function', 'hyp', 'hyperbolic functions'),
  sin: defineKey('function', 'sin', 'sine'),
  cos: defineKey('function', 'cos', 'cosine'),
  tan: defineKey('function', 'tan', 'tangent'),
  asin: defineKey('function', 'sin', 'inverse sine', INVERSE),
  acos: defineKey('function', 'cos', 'inverse cosine', INVERSE),
  atan: defineKey('function', 'tan', 'inverse tangent', INVERSE),
  sinh: defineKey('function', 'sinh', 'hyperbolic sine'),
  cosh: defineKey('function', 'cosh', 'hyperbolic cosine'),
  tanh: defineKey('function', 'tanh', 'hyperbolic tangent'),
  asinh: defineKey('function', 'sinh', 'inverse hyperbolic sine', INVERSE),
  acosh: defineKey('function', 'cosh', 'inverse hyperbolic cosine', INVERSE),
  atanh: defineKey('function', 'tanh', 'inverse hyperbolic tangent', INVERSE),
  ln: defineKey('function', 'ln', 'natural logarithm'),
  log: defineKey('function', 'log', 'logarithm'),
  'power-of-e': defineKey('function', 'e', 'e to the power', { superscript: 'x' }),
  'power-of-ten': defineKey('function', '10', 'ten to the power', { superscript: 'x' }),
  square: defineKey('function', 'x', 'square', { superscript: '2' }),
  '^': defineKey('function', 'x', 'power', { superscript: 'y' }),
  reciprocal: defineKey('function', '1/x', 'reciprocal'),
  '√': defineKey('function', '√', 'square root'),
  '∛': defineKey('function', '√', 'cube root', { rootIndex: '3' }),
  'nth-root': defineKey('function', '√', 'nth root', { rootIndex: 'n' }),
  '!': defineKey('function', 'n!', 'factorial'),
  abs: defineKey('function', 'abs', 'absolute value'),
  π: defineKey('function', 'π', 'pi'),
  e: defineKey('function', 'e', "Euler's number"),
  E: defineKey('function', 'EE', 'exponent'),

  'memory-clear': defineKey('memory', 'MC', 'memory clear'),
  'memory-recall': defineKey('memory', 'MR', 'memory recall'),
  'memory-add': defineKey('memory', 'M+', 'memory add'),
  'memory-subtract': defineKey('memory', 'M−', 'memory subtract'),
};

export const BASIC_KEY_ROWS: EditorKey[][] = [
  ['clear', 'parentheses', '%', '÷'],
  ['7', '8', '9', '×'],
  ['4', '5', '6', '-'],
  ['1', '2', '3', '+'],
  ['0', '.', 'backspace', 'equals'],
];
