import * as v from 'valibot';

import { decimalTextSchema, timestampSchema } from '@/lib/storage/schemas';

export const MAX_HISTORY_ENTRIES = 500;

/** `expression` and `result` are in the dot format, whatever the number format setting is. */
export const historyEntrySchema = v.object({
  id: v.string(),
  expression: v.string(),
  result: decimalTextSchema,
  mode: v.picklist(['basic', 'scientific']),
  angleUnit: v.picklist(['deg', 'rad']),
  createdAt: timestampSchema,
  source: v.picklist(['app', 'widget']),
});

export type HistoryEntry = v.InferOutput<typeof historyEntrySchema>;
