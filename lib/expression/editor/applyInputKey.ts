import { FUNCTION_NAMES } from '../tokenizeExpression';
import { insertFragment, insertText, type EditBuffer } from './editBuffer';
import {
  DIGITS,
  isKeyIn,
  OPERATORS,
  POSTFIX_OPERATORS,
  POWER_KEYS,
  type InputKey,
} from './editorKey';
import { insertDecimalSeparator, insertDigit, insertExponentMarker } from './numberInput';
import {
  insertClosingParenthesis,
  insertOperator,
  insertParenthesis,
  insertPostfixOperator,
  insertPower,
} from './operatorInput';

const EXPONENTS = { square: '2', reciprocal: '(-1)', 'nth-root': '(1÷' };

/** A key that has no meaning at the cursor leaves the expression unchanged. */
export function applyInputKey(buffer: EditBuffer, key: InputKey): EditBuffer {
  if (isKeyIn(key, DIGITS)) return insertDigit(buffer, key);
  if (isKeyIn(key, OPERATORS)) return insertOperator(buffer, key);
  if (isKeyIn(key, POSTFIX_OPERATORS)) return insertPostfixOperator(buffer, key);
  if (isKeyIn(key, POWER_KEYS)) return insertPower(buffer, EXPONENTS[key]);
  if (isKeyIn(key, FUNCTION_NAMES)) return insertText(buffer, `${key}(`);

  switch (key) {
    case '.':
      return insertDecimalSeparator(buffer);
    case 'E':
      return insertExponentMarker(buffer);
    case ')':
      return insertClosingParenthesis(buffer);
    case 'parentheses':
      return insertParenthesis(buffer);
    case 'power-of-e':
      return insertFragment(buffer, 'e^(');
    case 'power-of-ten':
      return insertFragment(buffer, '10^(');
    case '(':
    case 'π':
    case 'e':
      return insertText(buffer, key);
  }
}
