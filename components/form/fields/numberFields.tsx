import * as v from 'valibot';

import { MAX_MONEY_AMOUNT } from '@/lib/finance/money';
import type { Decimal } from '@/lib/number/decimal';
import { allowsNegativeValues, type NumberRange } from '@/lib/number/numberRange';

import { createField, mapField, type Field, type FieldWidth } from '../field';
import { NumberControl } from '../NumberControl';
import { parseNumberOfKind, type NumberKind } from '../numberKind';

type NumberFieldOptions = NumberRange & {
  label: string;
  /** Number text in the dot format, as are `presets`. */
  initialValue?: string;
  presets?: readonly string[];
  /** A fixed unit inside the box, such as "years". */
  suffix?: string;
  width?: FieldWidth;
};

function createFieldOfKind(kind: NumberKind, options: NumberFieldOptions): Field<Decimal> {
  const { label, initialValue = '', presets, suffix, width, ...range } = options;
  return createField({
    label,
    width,
    inputSchema: v.string(),
    getInitialInput: () => initialValue,
    parseInput: (text, formatter) => parseNumberOfKind(text, kind, range, formatter),
    renderControl: (props) => (
      <NumberControl
        {...props}
        kind={kind}
        presets={presets}
        suffix={suffix}
        isSigned={allowsNegativeValues(range)}
      />
    ),
  });
}

export function createNumberField(options: NumberFieldOptions): Field<Decimal> {
  return createFieldOfKind('decimal', options);
}

/** An amount rounded to cents, from 0 to MAX_MONEY_AMOUNT by default. */
export function createMoneyField(options: NumberFieldOptions): Field<Decimal> {
  return createFieldOfKind('money', { min: 0, max: MAX_MONEY_AMOUNT, ...options });
}

/** A percentage, from 0 to 100 by default. Its value for 8.25% is 8.25. */
export function createPercentField(options: NumberFieldOptions): Field<Decimal> {
  return createFieldOfKind('percent', { min: 0, max: 100, suffix: '%', ...options });
}

/** A whole number. `min` and `max` must be safe integers. */
export function createIntegerField(
  options: NumberFieldOptions & { min: number; max: number },
): Field<number> {
  return mapField(createFieldOfKind('integer', options), (value) => value.toNumber());
}

/** A whole number with every digit, up to 1E100. */
export function createBigIntegerField(options: NumberFieldOptions): Field<bigint> {
  return mapField(createFieldOfKind('integer', options), (value) => BigInt(value.toFixed()));
}
