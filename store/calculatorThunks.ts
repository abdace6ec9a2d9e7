import { calculateWithGuardDigits } from '@/lib/expression/calculateExpression';
import { reduceEditor, type EditorAction } from '@/lib/expression/editor/reduceEditor';
import { getLoneValue } from '@/lib/expression/editor/tokenQueries';
import { parsePastedText } from '@/lib/expression/paste/parsePastedText';
import { createValueToken } from '@/lib/expression/tokenizeExpression';
import { catchInputError } from '@/lib/InputError';
import { Decimal } from '@/lib/number/decimal';

import { selectAngleUnit, selectEditorState, setEditorState } from './calculatorSlice';
import type { AppDispatch, RootState } from './createStore';
import { addHistoryEntry } from './historySlice';
import { selectMemoryValue, setMemoryValue } from './memorySlice';
import { showMessage } from './messageSlice';
import { selectSettings } from './settingsSlice';

type Thunk = (dispatch: AppDispatch, getState: () => RootState) => void;

/** Applies `action` to the editor, and saves the calculation that it completes in the history. */
export function editExpression(action: EditorAction): Thunk {
  return (dispatch, getState) => {
    const { editor, mode } = getState().calculator;
    const angleUnit = selectAngleUnit(getState());
    const { decimals } = selectSettings(getState());
    const { state, calculation } = reduceEditor(editor, action, { angleUnit, decimals });
    dispatch(setEditorState(state));
    if (calculation) dispatch(addHistoryEntry({ ...calculation, mode, angleUnit }));
  };
}

export function pasteText(text: string): Thunk {
  return (dispatch, getState) => {
    const { numberFormat } = selectSettings(getState());
    const { value: pasted, error } = catchInputError(() => parsePastedText(text, numberFormat));
    if (error) {
      dispatch(showMessage({ text: error.message }));
      return;
    }

    dispatch(editExpression({ type: 'insert', fragment: pasted.expression }));
    if (pasted.omittedWords.length > 0) {
      dispatch(showMessage({ text: `Left out: ${pasted.omittedWords.join(', ')}` }));
    }
  };
}

export function recallMemory(): Thunk {
  return (dispatch, getState) => {
    const value = selectMemoryValue(getState());
    if (value === null) return;
    dispatch(editExpression({ type: 'insert', fragment: createValueToken(new Decimal(value)) }));
  };
}

/** M+ and M−. They complete the calculation first, so that the next digit starts a new number. */
export function accumulateMemory(operator: '+' | '-'): Thunk {
  return (dispatch, getState) => {
    dispatch(editExpression({ type: 'evaluate' }));
    const editor = selectEditorState(getState());
    if (!getLoneValue(editor.expression)) return;

    const memoryToken = createValueToken(new Decimal(selectMemoryValue(getState()) ?? 0));
    const { value: total, error } = catchInputError(() =>
      calculateWithGuardDigits(
        memoryToken + operator + editor.expression,
        selectAngleUnit(getState()),
      ),
    );
    if (error) dispatch(setEditorState({ ...editor, errorMessage: error.message }));
    else dispatch(setMemoryValue(total.toString()));
  };
}
