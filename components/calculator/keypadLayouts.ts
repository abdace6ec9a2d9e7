import { BASIC_KEY_ROWS, type ModifierKey } from '@/constants/keyDefinitions';
import type { CalculatorMode } from '@/lib/expression/editor/calculatorMode';
import type { EditorKey } from '@/lib/expression/editor/editorKey';

export type KeypadKey = EditorKey | ModifierKey;
type KeySubstitutions = Partial<Record<KeypadKey, EditorKey>>;

export type Modifiers = Record<ModifierKey, boolean>;

const SCIENTIFIC_PORTRAIT_ROWS: KeypadKey[][] = [
  ['second', 'hyperbolic', 'sin', 'cos', 'tan'],
  ['square', '^', '√', 'ln', 'log'],
  ['clear', '(', ')', '%', '÷'],
  ['!', '7', '8', '9', '×'],
  ['π', '4', '5', '6', '-'],
  ['e', '1', '2', '3', '+'],
  ['E', '0', '.', 'backspace', 'equals'],
];

const SCIENTIFIC_LANDSCAPE_ROWS: KeypadKey[][] = [
  ['second', 'hyperbolic', 'clear', '(', ')', '%', '÷'],
  ['sin', 'cos', 'tan', '7', '8', '9', '×'],
  ['square', '^', '√', '4', '5', '6', '-'],
  ['ln', 'log', '!', '1', '2', '3', '+'],
  ['π', 'e', 'E', '0', '.', 'backspace', 'equals'],
];

const HYPERBOLIC_KEYS: KeySubstitutions = { sin: 'sinh', cos: 'cosh', tan: 'tanh' };

const SECOND_KEYS: KeySubstitutions = {
  sin: 'asin',
  cos: 'acos',
  tan: 'atan',
  sinh: 'asinh',
  cosh: 'acosh',
  tanh: 'atanh',
  ln: 'power-of-e',
  log: 'power-of-ten',
  '√': '∛',
  square: 'reciprocal',
  '^': 'nth-root',
  '!': 'abs',
};

export function isModifierKey(key: KeypadKey): key is ModifierKey {
  return key === 'second' || key === 'hyperbolic';
}

function applyModifiers(key: KeypadKey, { hyperbolic, second }: Modifiers): KeypadKey {
  const firstKey = hyperbolic ? (HYPERBOLIC_KEYS[key] ?? key) : key;
  return second ? (SECOND_KEYS[firstKey] ?? firstKey) : firstKey;
}

export function getKeypadRows(
  mode: CalculatorMode,
  isLandscape: boolean,
  modifiers: Modifiers,
): KeypadKey[][] {
  if (mode === 'basic') return BASIC_KEY_ROWS;
  const rows = isLandscape ? SCIENTIFIC_LANDSCAPE_ROWS : SCIENTIFIC_PORTRAIT_ROWS;
  return rows.map((row) => row.map((key) => applyModifiers(key, modifiers)));
}
