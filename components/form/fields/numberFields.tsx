import * as v from 'valibot';

import { InputError } from '@/lib/InputError';
import { MAX_MONEY_AMOUNT, roundToCents } from '@/lib/finance/money';
import { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { allowsNegativeValues, assertInRange, type NumberRange } from '@/lib/number/numberRange';
import { parsePercent } from '@/lib/number/parseDecimal';
import { parseFieldNumber } from '@/lib/number/parseFieldNumber';

import { createField, type Field, type FieldWidth } from '../field';
import { NumberControl, type NumberKind } from '../NumberControl';

type NumberFieldOptions = NumberRange & {
  label: string;
  /** Number text in the dot format, as are `presets`. */
  initialValue?: string;
  presets?: readonly string[];
  /** A fixed unit inside the box, such as "years". */
  suffix?: string;
  width?: FieldWidth;
};

function parseInteger(text: string): Decimal {
  const value = parseFieldNumber(text);
  if (!value.isInteger()) throw new InputError('Enter a whole number');
  return value;
}

const PARSERS: Record<NumberKind, (text: string) => Decimal> = {
  decimal: parseFieldNumber,
  integer: parseInteger,
  money: (text) => roundToCents(parseFieldNumber(text)),
  percent: (text) => parseFieldNumber(text, parsePercent),
};

function createFieldOfKind(kind: NumberKind, options: NumberFieldOptions): Field<Decimal> {
  const { label, initialValue = '', presets, suffix, width, ...range } = options;
  return createField({
    label,
    width,
    inputSchema: v.string(),
    getInitialInput: () => initialValue,
    parseInput(text, { formatExact }: NumberFormatter) {
      const value = PARSERS[kind](text);
      assertInRange(value, range, formatExact);
      // Typed "-0" would otherwise count as negative.
      return value.isZero() ? new Decimal(0) : value;
    },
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
  const field = createFieldOfKind('integer', options);
  return {
    ...field,
    parse: (savedInput, formatter) => field.parse(savedInput, formatter).toNumber(),
  };
}
