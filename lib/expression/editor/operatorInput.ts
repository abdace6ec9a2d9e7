import { insertFragment, insertText, type EditBuffer } from './editBuffer';
import { parenthesizeTrailingPower } from './parenthesizeTrailingPower';
import {
  countOpenGroups,
  getLastToken,
  isOperandEnd,
  removeTrailingOperators,
} from './tokenQueries';

const EMPTY_EXPONENT_PATTERN = /E[+-]?$/;
const SIGN_POSITION_PATTERN = /([×÷^])-?$/;

function endsWithOperand(expression: string): boolean {
  return isOperandEnd(getLastToken(expression)) && !EMPTY_EXPONENT_PATTERN.test(expression);
}

function setExponentSign(before: string, operator: string): string {
  if (operator !== '+' && operator !== '-') return before;
  return before.replace(EMPTY_EXPONENT_PATTERN, operator === '-' ? 'E-' : 'E');
}

function appendOperator(before: string, operator: string): string {
  if (EMPTY_EXPONENT_PATTERN.test(before)) return setExponentSign(before, operator);
  if (operator === '-' && SIGN_POSITION_PATTERN.test(before)) {
    return before.replace(SIGN_POSITION_PATTERN, '$1-');
  }
  const operand = removeTrailingOperators(before);
  return operator === '-' || endsWithOperand(operand) ? operand + operator : operand;
}

/** A second operator replaces the first, except that minus may follow ×, ÷ and ^. */
export function insertOperator({ before, after }: EditBuffer, operator: string): EditBuffer {
  return { before: appendOperator(before, operator), after };
}

export function insertPostfixOperator(buffer: EditBuffer, operator: string): EditBuffer {
  const before = removeTrailingOperators(buffer.before);
  return endsWithOperand(before) ? insertText({ ...buffer, before }, operator) : buffer;
}

/** Raises the operand before the cursor to `exponent`. */
export function insertPower(buffer: EditBuffer, exponent: string): EditBuffer {
  const base = removeTrailingOperators(buffer.before);
  if (!endsWithOperand(base)) return buffer;
  return insertFragment({ ...buffer, before: parenthesizeTrailingPower(base) }, `^${exponent}`);
}

function canCloseGroup({ before }: EditBuffer): boolean {
  return countOpenGroups(before) > 0 && endsWithOperand(before);
}

export function insertClosingParenthesis(buffer: EditBuffer): EditBuffer {
  return canCloseGroup(buffer) ? insertText(buffer, ')') : buffer;
}

/** Closes a group that has no closing parenthesis yet, and otherwise opens one. */
export function insertParenthesis(buffer: EditBuffer): EditBuffer {
  const closesGroup = canCloseGroup(buffer) && countOpenGroups(buffer.before + buffer.after) > 0;
  return insertText(buffer, closesGroup ? ')' : '(');
}
