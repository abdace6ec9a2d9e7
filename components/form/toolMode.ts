import type { ReactNode } from 'react';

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

type ModeInfo = {
  id: string;
  label: string;
  /** A line above the fields that says how they relate, such as "ax² + bx + c = 0". */
  heading?: string;
  /** Follows the inputs while there is no result. */
  fallbackContent?: ReactNode;
};

export type ToolMode = ModeInfo & {
  fields: Fields;
  evaluate: (savedInputs: SavedInputs, formatter: NumberFormatter) => FormEvaluation;
};

export function createMode<FormFields extends Fields>({
  fields,
  buildResult,
  ...modeInfo
}: FormDefinition<FormFields> & ModeInfo): ToolMode {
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

  return { ...modeInfo, fields, evaluate };
}
