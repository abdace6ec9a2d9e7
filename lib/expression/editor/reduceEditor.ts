import { catchInputError } from '@/lib/InputError';

import type { AngleUnit } from '../angleUnit';
import { assertWithinLimits } from '../limits';
import { applyInputKey } from './applyInputKey';
import {
  deleteBackward,
  insertFragment,
  snapCursor,
  splitAtCursor,
  type EditBuffer,
} from './editBuffer';
import {
  DIGITS,
  OPERATORS,
  POSTFIX_OPERATORS,
  POWER_KEYS,
  type EditorKey,
  type InputKey,
} from './editorKey';
import { createEditorState, type EditorState, type EditorTransition } from './editorState';
import { evaluateEditor, evaluateOrRepeat } from './evaluateEditor';

export type EditorAction =
  | { type: 'press-key'; key: EditorKey }
  /** `fragment` is in the stored syntax: a pasted expression or a value token. */
  | { type: 'insert'; fragment: string }
  | { type: 'move-cursor'; index: number }
  /** Unlike the 'equals' key, never repeats the last operation. */
  | { type: 'evaluate' };

export type EditorOptions = { angleUnit: AngleUnit; decimals: number };

const NUMBER_KEYS: InputKey[] = [...DIGITS, '.', 'E'];

/** After "=", these keys continue from the result; the other input keys start a new expression. */
const CONTINUATION_KEYS: InputKey[] = [...OPERATORS, ...POSTFIX_OPERATORS, ...POWER_KEYS, 'E'];

function joinBuffer({ before, after }: EditBuffer): EditorState {
  return createEditorState(before + after, before.length);
}

function joinBufferWithinLimits(buffer: EditBuffer): EditorState {
  const state = joinBuffer(buffer);
  assertWithinLimits(state.expression);
  return state;
}

function discardResult(state: EditorState): EditorState {
  return state.evaluatedExpression === null ? state : createEditorState();
}

function pressInputKey(state: EditorState, key: InputKey, decimals: number): EditorState {
  const startState = CONTINUATION_KEYS.includes(key) ? state : discardResult(state);
  const buffer = splitAtCursor(startState, { editsDigits: NUMBER_KEYS.includes(key), decimals });
  const editedBuffer = applyInputKey(buffer, key);
  // An ignored key must neither discard a result nor round a value token.
  return editedBuffer.before === buffer.before ? state : joinBufferWithinLimits(editedBuffer);
}

function pressKey(
  state: EditorState,
  key: EditorKey,
  { angleUnit, decimals }: EditorOptions,
): EditorTransition {
  switch (key) {
    case 'equals':
      return evaluateOrRepeat(state, angleUnit);
    case 'clear':
      return { state: createEditorState() };
    case 'backspace': {
      const buffer = splitAtCursor(state, { editsDigits: true, decimals });
      return { state: joinBuffer(deleteBackward(buffer)) };
    }
    default:
      return { state: pressInputKey(state, key, decimals) };
  }
}

function applyAction(
  state: EditorState,
  action: EditorAction,
  options: EditorOptions,
): EditorTransition {
  const { angleUnit, decimals } = options;
  switch (action.type) {
    case 'press-key':
      return pressKey(state, action.key, options);
    case 'insert': {
      const buffer = splitAtCursor(discardResult(state), { editsDigits: false, decimals });
      return { state: joinBufferWithinLimits(insertFragment(buffer, action.fragment)) };
    }
    case 'move-cursor': {
      const cursor = snapCursor(state.expression, action.index);
      return { state: createEditorState(state.expression, cursor) };
    }
    case 'evaluate':
      return evaluateEditor(state, angleUnit);
  }
}

/** A pure reducer. An action that fails keeps the expression and sets `errorMessage`. */
export function reduceEditor(
  state: EditorState,
  action: EditorAction,
  options: EditorOptions,
): EditorTransition {
  const { value: transition, error } = catchInputError(() => applyAction(state, action, options));
  return error ? { state: { ...state, errorMessage: error.message } } : transition;
}
