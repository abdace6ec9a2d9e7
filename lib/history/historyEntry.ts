import * as v from 'valibot';

import { ANGLE_UNITS } from '@/lib/expression/angleUnit';
import { CALCULATOR_MODES } from '@/lib/expression/editor/calculatorMode';
import { createEditorState } from '@/lib/expression/editor/editorState';
import { editorStateSchema } from '@/lib/expression/editor/editorStateSchema';
import { decimalTextSchema, timestampSchema } from '@/lib/storage/schemas';

export const MAX_HISTORY_ENTRIES = 500;

function isLoadableExpression(expression: string): boolean {
  return v.is(editorStateSchema, createEditorState(expression));
}

/** `expression` and `result` are in the dot format, whatever the number format setting is. */
export const historyEntrySchema = v.object({
  id: v.string(),
  expression: v.pipe(v.string(), v.check(isLoadableExpression)),
  result: decimalTextSchema,
  mode: v.picklist(CALCULATOR_MODES),
  angleUnit: v.picklist(ANGLE_UNITS),
  createdAt: timestampSchema,
  source: v.picklist(['app', 'widget']),
});

export type HistoryEntry = v.InferOutput<typeof historyEntrySchema>;
