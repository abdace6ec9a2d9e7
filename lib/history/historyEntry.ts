import * as v from 'valibot';

import { ANGLE_UNITS } from '@/lib/expression/angleUnit';
import { CALCULATOR_MODES } from '@/lib/expression/editor/calculatorMode';
import { decimalTextSchema, timestampSchema } from '@/lib/storage/schemas';

export const MAX_HISTORY_ENTRIES = 500;

/** The end of a value token that no calculation produces and that formatExpression may throw on. */
const OUT_OF_RANGE_VALUE_PATTERN = /E\+?\d{5,}\]/;

/** `expression` and `result` are in the dot format, whatever the number format setting is. */
export const historyEntrySchema = v.object({
  id: v.string(),
  expression: v.pipe(
    v.string(),
    v.check((expression) => !OUT_OF_RANGE_VALUE_PATTERN.test(expression)),
  ),
  result: decimalTextSchema,
  mode: v.picklist(CALCULATOR_MODES),
  angleUnit: v.picklist(ANGLE_UNITS),
  createdAt: timestampSchema,
  source: v.picklist(['app', 'widget']),
});

export type HistoryEntry = v.InferOutput<typeof historyEntrySchema>;
