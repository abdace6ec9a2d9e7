import type Fraction from 'fraction.js';

import { assertInRange, type NumberRange } from '@/lib/number/numberRange';
import { convertToDecimal, parseFieldFraction } from '@/lib/rational/fraction';

import type { Field, FieldWidth } from '../field';
import { createNotationField } from './notationField';

type FractionFieldOptions = NumberRange & {
  label: string;
  initialValue?: string;
  width?: FieldWidth;
};

/** An exact rational number. */
export function createFractionField({
  label,
  initialValue,
  width,
  ...range
}: FractionFieldOptions): Field<Fraction> {
  return createNotationField({
    label,
    initialValue,
    width,
    parseInput(text, { formatExact }) {
      const fraction = parseFieldFraction(text);
      assertInRange(convertToDecimal(fraction), range, formatExact);
      return fraction;
    },
  });
}
