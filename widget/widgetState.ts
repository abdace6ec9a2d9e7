import * as v from 'valibot';

import type { EditorKey } from '@/lib/expression/editor/editorKey';
import { createEditorState } from '@/lib/expression/editor/editorState';
import { editorStateSchema } from '@/lib/expression/editor/editorStateSchema';
import { reduceEditor } from '@/lib/expression/editor/reduceEditor';
import {
  historyEntrySchema,
  MAX_HISTORY_ENTRIES,
  type HistoryEntry,
} from '@/lib/history/historyEntry';
import type { Settings } from '@/lib/settings/settings';
import { createFilteredArraySchema, decimalTextSchema } from '@/lib/storage/schemas';

export const widgetStateSchema = v.object({
  editor: v.fallback(editorStateSchema, createEditorState()),
  lastResult: v.fallback(v.nullable(decimalTextSchema), null),
  /** The calculations that are not yet stored in History, oldest first. */
  pendingEntries: v.optional(createFilteredArraySchema(historyEntrySchema), []),
});

export type WidgetState = v.InferOutput<typeof widgetStateSchema>;

export const INITIAL_WIDGET_STATE = v.parse(widgetStateSchema, {});

export function applyWidgetKey(
  state: WidgetState,
  key: EditorKey,
  { defaultAngle: angleUnit, decimals }: Settings,
): WidgetState {
  const action = { type: 'press-key', key } as const;
  const { state: editor, calculation } = reduceEditor(state.editor, action, {
    angleUnit,
    decimals,
  });
  if (key === 'clear') return { ...state, editor, lastResult: null };
  if (!calculation) return { ...state, editor };

  const entry: HistoryEntry = {
    ...calculation,
    // Not derived from the time, which repeats after the clock is set back.
    id: `widget-${Math.random().toString(36).slice(2)}`,
    mode: 'basic',
    angleUnit,
    createdAt: new Date().toISOString(),
    source: 'widget',
  };
  const pendingEntries = [...state.pendingEntries, entry].slice(-MAX_HISTORY_ENTRIES);
  return { editor, lastResult: calculation.result, pendingEntries };
}
