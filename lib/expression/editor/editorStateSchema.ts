import * as v from 'valibot';

import { catchInputError } from '@/lib/InputError';

import { snapCursor } from './editBuffer';
import { createEditorState, type EditorState } from './editorState';
import { formatExpression } from './formatExpression';

function isDisplayable(expression: string): boolean {
  const options = { decimals: 0, numberFormat: 'dot' } as const;
  return !catchInputError(() => formatExpression(expression, options)).error;
}

const expressionSchema = v.pipe(v.string(), v.check(isDisplayable));

/** Loads a stored EditorState, without its error message and with a valid cursor. */
export const editorStateSchema = v.pipe(
  v.object({
    expression: expressionSchema,
    cursor: v.pipe(v.number(), v.integer()),
    evaluatedExpression: v.nullable(expressionSchema),
  }),
  v.transform(({ expression, cursor, evaluatedExpression }): EditorState => ({
    ...createEditorState(expression, snapCursor(expression, cursor)),
    evaluatedExpression,
  })),
);
