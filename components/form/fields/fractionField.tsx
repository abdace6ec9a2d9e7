import type Fraction from 'fraction.js';
import * as v from 'valibot';

import { assertInRange, type NumberRange } from '@/lib/number/numberRange';
import { convertToDecimal, parseFieldFraction } from '@/lib/rational/fraction';

import { createField, type Field, type FieldWidth } from '../field';
import { NumberControl } from '../NumberControl';
import { PUNCTUATION_KEYBOARD } from '../punctuationKeyboard';

type FractionFieldOptions = NumberRange & {
  label: string;
  initialValue?: string;
  width?: FieldWidth;
};

/** An exact rational number. Its keyboard has a minus key, so the box needs no ± button. */
export function createFractionField({
  label,
  initialValue = '',
  width,
  ...range
}: FractionFieldOptions): Field<Fraction> {
  return createField({
    label,
    width,
    inputSchema: v.string(),
    getInitialInput: () => initialValue,
    parseInput(text, { formatExact }) {
      const fraction = parseFieldFraction(text);
      assertInRange(convertToDecimal(fraction), range, formatExact);
      return fraction;
    },
    renderControl: (props) => (
      <NumberControl
        {...props}
        kind="decimal"
        isSigned={false}
        keyboardType={PUNCTUATION_KEYBOARD}
      />
    ),
  });
}
