import type { AngleUnit } from '../angleUnit';
import { calculateWithGuardDigits } from '../calculateExpression';
import { parseExpression } from '../parseExpression';
import { createValueToken } from '../tokenizeExpression';
import { createEditorState, type EditorState, type EditorTransition } from './editorState';
import { countOpenGroups, getLoneValue, removeTrailingOperators } from './tokenQueries';

/** Returns the binary operator that is applied last with its right operand, or ''. */
function getLastOperation(expression: string): string {
  const tree = parseExpression(expression);
  const operatorIndex = tree.kind === 'binary' ? tree.operatorIndex : null;
  return operatorIndex === null ? '' : expression.slice(operatorIndex);
}

/** Replaces the expression by its result. Throws a CalculationError when it has none. */
export function evaluateEditor(state: EditorState, angleUnit: AngleUnit): EditorTransition {
  const openExpression = removeTrailingOperators(state.expression);
  if (openExpression === '') return { state: { ...state, errorMessage: null } };
  if (getLoneValue(openExpression)) {
    const evaluatedExpression = state.evaluatedExpression ?? openExpression;
    return { state: { ...createEditorState(openExpression), evaluatedExpression } };
  }

  const result = calculateWithGuardDigits(openExpression, angleUnit);
  const expression = openExpression + ')'.repeat(Math.max(countOpenGroups(openExpression), 0));
  return {
    state: { ...createEditorState(createValueToken(result)), evaluatedExpression: expression },
    calculation: { expression, result: result.toString() },
  };
}

/** Like evaluateEditor, but applies the last operation again when the expression is its result. */
export function evaluateOrRepeat(state: EditorState, angleUnit: AngleUnit): EditorTransition {
  const operation = state.evaluatedExpression ? getLastOperation(state.evaluatedExpression) : '';
  return evaluateEditor({ ...state, expression: state.expression + operation }, angleUnit);
}
