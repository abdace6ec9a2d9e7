import * as v from 'valibot';

import { catchInputError } from '@/lib/InputError';

import { convertSeparators, NUMBER_FORMATS, type NumberFormat } from './numberFormat';
import { parseNumberList } from './parseNumberList';
import { splitListText } from './splitListText';

/** A comma also separates values, so a list is stored as typed, with the format it was typed in. */
export const listInputSchema = v.object({
  text: v.string(),
  numberFormat: v.picklist(NUMBER_FORMATS),
});

export type ListInput = v.InferOutput<typeof listInputSchema>;

/** Returns text that has the values of `input` when it is read in `numberFormat`. An invalid list stays as typed. */
export function convertListText(input: ListInput, numberFormat: NumberFormat): string {
  if (input.numberFormat === numberFormat) return input.text;
  if (catchInputError(() => parseNumberList(input.text, input.numberFormat)).error) {
    return input.text;
  }

  const { items, header } = splitListText(input.text, input.numberFormat);
  const body = items.map((item) => convertSeparators(item, 'comma')).join('; ');
  return header === undefined ? body : `${header}\n${body}`;
}
