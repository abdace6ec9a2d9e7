import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { ANGLE_UNITS, type AngleUnit } from '@/lib/expression/angleUnit';
import { CALCULATOR_MODES, type CalculatorMode } from '@/lib/expression/editor/calculatorMode';
import { createEditorState, type EditorState } from '@/lib/expression/editor/editorState';
import { editorStateSchema } from '@/lib/expression/editor/editorStateSchema';
import type { HistoryEntry } from '@/lib/history/historyEntry';

import type { RootState } from './createStore';
import { selectSettings, updateSettings } from './settingsSlice';

export const calculatorSchema = v.object({
  editor: v.fallback(editorStateSchema, createEditorState()),
  mode: v.fallback(v.picklist(CALCULATOR_MODES), 'basic'),
  /** Null while the default of the settings applies. */
  angleUnit: v.fallback(v.nullable(v.picklist(ANGLE_UNITS)), null),
});

type LoadedEntry = Pick<HistoryEntry, 'expression' | 'mode' | 'angleUnit'>;

export const calculatorSlice = createSlice({
  name: 'calculator',
  initialState: v.parse(calculatorSchema, {}),
  reducers: {
    setEditorState(calculator, action: PayloadAction<EditorState>) {
      calculator.editor = action.payload;
    },
    setCalculatorMode(calculator, action: PayloadAction<CalculatorMode>) {
      calculator.mode = action.payload;
    },
    setAngleUnit(calculator, action: PayloadAction<AngleUnit>) {
      calculator.angleUnit = action.payload;
      calculator.editor.errorMessage = null;
    },
    loadHistoryEntry(calculator, { payload }: PayloadAction<LoadedEntry>) {
      calculator.editor = createEditorState(payload.expression);
      calculator.mode = payload.mode;
      calculator.angleUnit = payload.angleUnit;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(updateSettings, (calculator, { payload }) => {
      if (payload.defaultAngle) calculator.angleUnit = null;
    });
  },
  selectors: {
    selectEditorState: (calculator) => calculator.editor,
    selectCalculatorMode: (calculator) => calculator.mode,
  },
});

export const { setEditorState, setCalculatorMode, setAngleUnit, loadHistoryEntry } =
  calculatorSlice.actions;
export const { selectEditorState, selectCalculatorMode } = calculatorSlice.selectors;

export function selectAngleUnit(state: RootState): AngleUnit {
  return state.calculator.angleUnit ?? selectSettings(state).defaultAngle;
}
