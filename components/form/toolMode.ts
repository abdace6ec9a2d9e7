import type { ToolResult } from '@/components/results/toolResult';
import type { SavedInputs } from '@/hooks/useToolInputs';
import { catchInputError } from '@/lib/InputError';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import type { Fields, FieldValues } from './field';

export type FormDefinition<FormFields extends Fields> = {
  /** Inputs are saved by field name, so modes that use the same name share that input. */
  fields: FormFields;
  /** A pure function. It may throw an InputError, which names a field to show its message there. */
  buildResult: (values: FieldValues<FormFields>, formatter: NumberFormatter) => ToolResult;
};

type FormEvaluation = {
  result?: ToolResult;
  visibleFieldNames: string[];
  fieldErrors: Record<string, string>;
  /** An error that belongs to no single field. */
  formError?: string;
};

export type ToolMode = {
  id: string;
  label: string;
  fields: Fields;
  evaluate: (savedInputs: SavedInputs, formatter: NumberFormatter) => FormEvaluation;
};

function parseFields(fields: Fields, savedInputs: SavedInputs, formatter: NumberFormatter) {
  const values: Record<string, unknown> = {};
  const fieldErrors: Record<string, string> = {};
  const visibleFieldNames: string[] = [];

  for (const [name, field] of Object.entries(fields)) {
    values[name] = null;
    if (!field.isVisible(values)) continue;

    visibleFieldNames.push(name);
    const { value, error } = catchInputError(() => field.parse(savedInputs[name], formatter));
    if (error) fieldErrors[name] = error.message;
    else values[name] = value;
  }
  return { values, fieldErrors, visibleFieldNames };
}

export function createMode<FormFields extends Fields>({
  id,
  label,
  fields,
  buildResult,
}: FormDefinition<FormFields> & { id: string; label: string }): ToolMode {
  function evaluate(savedInputs: SavedInputs, formatter: NumberFormatter): FormEvaluation {
    const { values, ...form } = parseFields(fields, savedInputs, formatter);
    if (Object.keys(form.fieldErrors).length > 0) return form;

    // Without a field error, `values` holds the parsed value of every field.
    const { value: result, error } = catchInputError(() =>
      buildResult(values as FieldValues<FormFields>, formatter),
    );
    if (!error) return { ...form, result };

    const { fieldName, message } = error;
    return fieldName !== undefined && form.visibleFieldNames.includes(fieldName)
      ? { ...form, fieldErrors: { [fieldName]: message } }
      : { ...form, formError: message };
  }

  return { id, label, fields, evaluate };
}
