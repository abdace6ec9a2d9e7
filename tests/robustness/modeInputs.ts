import fc from 'fast-check';

import type { Field } from '@/components/form/field';
import type { ToolMode } from '@/components/form/toolMode';
import type { SavedInputs } from '@/hooks/useToolInputs';

import { collectFieldInputs, type FieldInputs } from './fieldInputs';

/** Modes and tools share fields, and collecting the inputs of one takes several renders. */
const inputsByField = new Map<Field<unknown>, FieldInputs>();

function createItemArbitrary(items: unknown[]): fc.Arbitrary<unknown> {
  return fc.nat().map((index) => items[index % items.length]);
}

/**
 * Returns the single-field changes that always run, and an arbitrary that changes one to three
 * fields, mostly to valid inputs. Both include `modeId`, so that a counterexample names its mode.
 */
export async function createModeInputs({ id: modeId, fields }: ToolMode) {
  const requiredInputs: SavedInputs[] = [];
  const fieldArbitraries: Record<string, fc.Arbitrary<unknown>> = {};
  for (const [name, field] of Object.entries(fields)) {
    const inputs = inputsByField.get(field) ?? (await collectFieldInputs(field));
    inputsByField.set(field, inputs);
    requiredInputs.push(...inputs.requiredInputs.map((input) => ({ modeId, [name]: input })));
    fieldArbitraries[name] = fc.oneof(
      { weight: 9, arbitrary: createItemArbitrary(inputs.validInputs) },
      { weight: 1, arbitrary: createItemArbitrary(inputs.allInputs) },
    );
  }

  const entries = Object.entries(fieldArbitraries);
  const inputsArbitrary: fc.Arbitrary<SavedInputs> = fc
    .subarray(entries, { minLength: 1, maxLength: Math.min(3, entries.length) })
    .chain((changedEntries) => fc.record(Object.fromEntries(changedEntries)))
    .map((changes) => ({ modeId, ...changes }));
  return { requiredInputs, inputsArbitrary };
}
