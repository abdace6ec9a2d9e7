import { FUNCTION_NAMES } from '../tokenizeExpression';

export const DIGITS = ['0', '1', '2', '3', '4', '5', '6', '7', '8', '9'] as const;
export const OPERATORS = ['+', '-', '×', '÷', '^'] as const;
export const POSTFIX_OPERATORS = ['%', '!'] as const;
export const POWER_KEYS = ['square', 'reciprocal', 'nth-root'] as const;

/** The keys that write at the cursor. */
export const INPUT_KEYS = [
  ...DIGITS,
  ...OPERATORS,
  ...POSTFIX_OPERATORS,
  ...POWER_KEYS,
  ...FUNCTION_NAMES,
  '.',
  'E',
  'π',
  'e',
  '(',
  ')',
  'parentheses',
  'power-of-e',
  'power-of-ten',
] as const;

export type InputKey = (typeof INPUT_KEYS)[number];
export type EditorKey = InputKey | 'backspace' | 'clear' | 'equals';

export function isKeyIn<Key extends EditorKey>(key: EditorKey, keys: readonly Key[]): key is Key {
  return keys.some((candidate) => candidate === key);
}
