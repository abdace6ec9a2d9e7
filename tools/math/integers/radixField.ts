import { createTextField } from '@/components/form/fields/textField';
import { catchInputError, InputError } from '@/lib/InputError';
import { parseRadixInteger, type RadixInteger } from '@/lib/integers/radix';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

/** Its text is parsed by parseRadixField, because the radix comes from another field. */
export function createRadixField(label: string, initialValue: string) {
  return createTextField({
    label,
    initialValue,
    characterLimit: 1000,
    autoCapitalize: 'characters',
    emptyMessage: 'Enter a number',
  });
}

/** Throws an InputError that shows under the field `fieldName`. */
export function parseRadixField(
  fieldName: string,
  text: string,
  radix: number,
  { numberFormat }: NumberFormatter,
): RadixInteger {
  const { value, error } = catchInputError(() => parseRadixInteger(text, radix, numberFormat));
  if (error) throw new InputError(error.message, fieldName);
  return value;
}
