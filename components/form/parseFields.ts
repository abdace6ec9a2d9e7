import type { SavedInputs } from '@/hooks/useToolInputs';
import { catchInputError, EmptyInputError } from '@/lib/InputError';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import type { Fields, FieldValues } from './field';

/** Replaces the result while a field has an error. */
export const FIELD_ERROR_MESSAGE = 'Check the marked input';

export type FieldsState = { visibleFieldNames: string[]; fieldErrors: Record<string, string> };

type ParsedFields<FormFields extends Fields> = FieldsState & {
  /** Undefined while any field has an error. */
  values?: FieldValues<FormFields>;
  /** True when no visible field has any input. */
  isBlank: boolean;
};

export function parseFields<FormFields extends Fields>(
  fields: FormFields,
  savedInputs: SavedInputs,
  formatter: NumberFormatter,
): ParsedFields<FormFields> {
  const values: Record<string, unknown> = {};
  const fieldErrors: Record<string, string> = {};
  const visibleFieldNames: string[] = [];
  let isBlank = true;

  for (const [name, field] of Object.entries(fields)) {
    values[name] = null;
    if (!field.isVisible(values)) continue;

    visibleFieldNames.push(name);
    const { value, error } = catchInputError(() => field.parse(savedInputs[name], formatter));
    if (error) fieldErrors[name] = error.message;
    else values[name] = value;
    isBlank &&= value === null || error instanceof EmptyInputError;
  }

  const isValid = Object.keys(fieldErrors).length === 0;
  return {
    visibleFieldNames,
    fieldErrors,
    isBlank,
    values: isValid ? (values as FieldValues<FormFields>) : undefined,
  };
}
