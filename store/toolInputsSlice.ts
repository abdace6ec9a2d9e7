import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { createFilteredArraySchema, timestampSchema } from '@/lib/storage/schemas';

const toolInputsEntrySchema = v.object({
  toolId: v.string(),
  /** JSON values by field name. Each field validates its own value when it reads it. */
  values: v.record(v.string(), v.unknown()),
  updatedAt: timestampSchema,
});

export const toolInputsSchema = v.object({
  entries: v.optional(createFilteredArraySchema(toolInputsEntrySchema), []),
});

type ToolInputs = v.InferOutput<typeof toolInputsEntrySchema>;
type ToolValuesUpdate = Pick<ToolInputs, 'toolId' | 'values'>;
type ToolValuesRemoval = { toolId: string; names: readonly string[] };

const EMPTY_VALUES: ToolInputs['values'] = {};

function findToolInputs(entries: ToolInputs[], toolId: string): ToolInputs | undefined {
  return entries.find((inputs) => inputs.toolId === toolId);
}

function addUpdatedAt<Payload>(payload: Payload) {
  return { payload: { ...payload, updatedAt: new Date().toISOString() } };
}

export const toolInputsSlice = createSlice({
  name: 'toolInputs',
  initialState: v.parse(toolInputsSchema, {}),
  reducers: {
    saveToolValues: {
      prepare: (update: ToolValuesUpdate) => addUpdatedAt(update),
      reducer({ entries }, { payload }: PayloadAction<ToolInputs>) {
        const inputs = findToolInputs(entries, payload.toolId);
        if (inputs) {
          Object.assign(inputs.values, payload.values);
          inputs.updatedAt = payload.updatedAt;
        } else {
          entries.push(payload);
        }
      },
    },
    removeToolValues: {
      prepare: (removal: ToolValuesRemoval) => addUpdatedAt(removal),
      reducer({ entries }, { payload }: PayloadAction<ToolValuesRemoval & { updatedAt: string }>) {
        const inputs = findToolInputs(entries, payload.toolId);
        if (!inputs) return;
        for (const name of payload.names) delete inputs.values[name];
        inputs.updatedAt = payload.updatedAt;
      },
    },
  },
  selectors: {
    selectToolValues: ({ entries }, toolId: string) =>
      findToolInputs(entries, toolId)?.values ?? EMPTY_VALUES,
  },
});

export const { saveToolValues, removeToolValues } = toolInputsSlice.actions;
export const { selectToolValues } = toolInputsSlice.selectors;
