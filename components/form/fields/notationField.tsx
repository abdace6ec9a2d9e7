import * as v from 'valibot';

import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { createField, type Field, type FieldWidth } from '../field';
import { NumberControl } from '../NumberControl';
import { PUNCTUATION_KEYBOARD } from '../punctuationKeyboard';

type NotationFieldOptions<Value> = {
  label: string;
  /** Text in the dot format, as are `presets` and the text that `parseInput` receives. */
  initialValue?: string;
  presets?: readonly string[];
  width?: FieldWidth;
  parseInput: (text: string, formatter: NumberFormatter) => Value;
};

/**
 * A number with a parser of its own, such as "18/24", "0.1(6)" or "e". Its keyboard has a minus
 * key, so the box needs no ± button.
 */
export function createNotationField<Value>({
  initialValue = '',
  presets,
  ...definition
}: NotationFieldOptions<Value>): Field<Value> {
  return createField({
    ...definition,
    inputSchema: v.string(),
    getInitialInput: () => initialValue,
    renderControl: (props) => (
      <NumberControl
        {...props}
        kind="decimal"
        isSigned={false}
        presets={presets}
        keyboardType={PUNCTUATION_KEYBOARD}
      />
    ),
  });
}
