import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { decimalTextSchema } from '@/lib/storage/schemas';

export const memorySchema = v.object({
  value: v.optional(decimalTextSchema, '0'),
  hasValue: v.optional(v.boolean(), false),
});

const initialState = v.parse(memorySchema, {});

export const memorySlice = createSlice({
  name: 'memory',
  initialState,
  reducers: {
    setMemoryValue: (_memory, action: PayloadAction<string>) => ({
      value: action.payload,
      hasValue: true,
    }),
    clearMemory: () => initialState,
  },
  selectors: {
    /** Returns the decimal text of the value with its guard digits, or null when memory is empty. */
    selectMemoryValue: ({ value, hasValue }) => (hasValue ? value : null),
  },
});

export const { setMemoryValue, clearMemory } = memorySlice.actions;
export const { selectMemoryValue } = memorySlice.selectors;
