import type { ToolResult } from '@/components/results/toolResult';
import type { SavedInputs } from '@/hooks/useToolInputs';
import { catchInputError } from '@/lib/InputError';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import type { Fields, FieldValues } from './field';
import { parseFields, type FieldsState } from './parseFields';

export type FormDefinition<FormFields extends Fields> = {
  /** Inputs are saved by field name, so modes that use the same name share that input. */
  fields: FormFields;
  /** A pure function. It may throw an InputError, which names a field to show its message there. */
  buildResult: (values: FieldValues<FormFields>, formatter: NumberFormatter) => ToolResult;
};

type FormEvaluation = FieldsState & {
  result?: ToolResult;
  /** An error that belongs to no single field. */
  formError?: string;
};

export type ToolMode = {
  id: string;
  label: string;
  fields: Fields;
  evaluate: (savedInputs: SavedInputs, formatter: NumberFormatter) => FormEvaluation;
};

export function createMode<FormFields extends Fields>({
  id,
  label,
  fields,
  buildResult,
}: FormDefinition<FormFields> & { id: string; label: string }): ToolMode {
  function evaluate(savedInputs: SavedInputs, formatter: NumberFormatter): FormEvaluation {
    const { values, ...form } = parseFields(fields, savedInputs, formatter);
    if (!values) return form;

    const { value: result, error } = catchInputError(() => buildResult(values, formatter));
    if (!error) return { ...form, result };

    const { fieldName, message } = error;
    return fieldName !== undefined && form.visibleFieldNames.includes(fieldName)
      ? { ...form, fieldErrors: { [fieldName]: message } }
      : { ...form, formError: message };
  }

  return { id, label, fields, evaluate };
}
