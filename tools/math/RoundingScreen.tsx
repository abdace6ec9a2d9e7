import * as v from 'valibot';

import { createField } from '@/components/form/field';
import { createChoiceField } from '@/components/form/fields/choiceField';
import { createNotationField } from '@/components/form/fields/notationField';
import { createIntegerField, createNumberField } from '@/components/form/fields/numberFields';
import { NumberControl } from '@/components/form/NumberControl';
import { ToolForm } from '@/components/form/ToolForm';
import { createMode } from '@/components/form/toolMode';
import {
  MAX_ROUNDING_DIGITS,
  roundToDecimalPlaces,
  roundToMultiple,
  roundToSignificantFigures,
  type RoundingRule,
} from '@/lib/arithmetic/rounding';
import { parseNotationInput, parseRoundingInput } from '@/lib/arithmetic/roundingInput';
import { formatRoundedNumber } from '@/lib/arithmetic/roundingSteps';
import type { ToolScreenProps } from '@/lib/catalog/tool';

import { buildNotationItems, buildRoundedResult } from './arithmetic/roundingItems';

const INITIAL_NUMBER = '1234.5678';

const numberField = createField({
  label: 'Number',
  inputSchema: v.string(),
  getInitialInput: () => INITIAL_NUMBER,
  parseInput: parseRoundingInput,
  renderControl: (props) => <NumberControl {...props} kind="decimal" isSigned />,
});

const ruleField = createChoiceField({
  label: 'Rule',
  control: 'picker',
  width: 'half',
  options: [
    {
      value: 'half-up',
      label: 'Nearest',
      description: 'A half goes away from 0, as taught at school',
    },
    {
      value: 'half-even',
      label: 'Half even',
      description: 'A half goes to the even neighbor (banker’s rounding)',
    },
    { value: 'ceiling', label: 'Up', description: 'To the greater neighbor (ceiling)' },
    { value: 'floor', label: 'Down', description: 'To the smaller neighbor (floor)' },
    { value: 'truncate', label: 'Toward 0', description: 'Cuts off the rest (truncate)' },
  ],
});

const significantFiguresMode = createMode({
  id: 'significant-figures',
  label: 'Significant figures',
  fields: {
    number: numberField,
    digitCount: createIntegerField({
      label: 'Digits',
      initialValue: '3',
      min: 1,
      max: MAX_ROUNDING_DIGITS,
      width: 'half',
    }),
    rule: ruleField,
  },
  buildResult(values, formatter) {
    const { number, digitCount } = values;
    const roundNumber = (rule: RoundingRule) => roundToSignificantFigures(number, digitCount, rule);
    const { scientific, engineering } = buildNotationItems(
      roundNumber(values.rule).value,
      digitCount,
      formatter,
    );
    return {
      ...buildRoundedResult(values, roundNumber, formatter),
      tiles: [scientific, engineering],
      formula: 'Count the digits from the first one that is not 0, and round there',
      explanation:
        'Zeros at the end of a whole number may only fill places. The scientific form shows exactly the digits that count.',
    };
  },
});

const decimalPlacesMode = createMode({
  id: 'decimal-places',
  label: 'Decimal places',
  fields: {
    number: numberField,
    decimalCount: createIntegerField({
      label: 'Places',
      initialValue: '2',
      min: 0,
      max: MAX_ROUNDING_DIGITS,
      width: 'half',
    }),
    rule: ruleField,
  },
  buildResult: (values, formatter) => ({
    ...buildRoundedResult(
      values,
      (rule) => roundToDecimalPlaces(values.number, values.decimalCount, rule),
      formatter,
    ),
    formula: 'Count the digits after the decimal point, and round there',
    explanation:
      'The number is rounded once, from all the digits that you typed. For tens or hundreds, choose Nearest multiple.',
  }),
});

const multipleMode = createMode({
  id: 'multiple',
  label: 'Nearest multiple',
  fields: {
    number: numberField,
    multiple: createNumberField({
      label: 'Multiple',
      initialValue: '5',
      greaterThan: 0,
      width: 'half',
    }),
    rule: ruleField,
  },
  buildResult: (values, formatter) => ({
    ...buildRoundedResult(
      values,
      (rule) => roundToMultiple(values.number, values.multiple, rule),
      formatter,
    ),
    formula: 'Rounded = round(number ÷ multiple) × multiple',
  }),
});

const notationMode = createMode({
  id: 'notation',
  label: 'Notation',
  fields: {
    number: createNotationField({
      label: 'Number',
      initialValue: INITIAL_NUMBER,
      parseInput: parseNotationInput,
    }),
  },
  buildResult({ number: { value, digitCount } }, formatter) {
    const { scientific, engineering } = buildNotationItems(value, digitCount, formatter);
    const paddedNumber = roundToSignificantFigures(value, digitCount, 'half-up');
    return {
      primary: scientific,
      details: [
        engineering,
        { label: 'E notation', value: scientific.copyText },
        { label: 'Written out', value: formatRoundedNumber(paddedNumber, formatter) },
      ],
      formula: 'Number = m × 10ⁿ',
      explanation:
        'In scientific notation, m has one digit before the decimal point. In engineering notation, n is a multiple of 3. To enter a power of ten, type 3E8 for 3 × 10⁸.',
    };
  },
});

const modes = [significantFiguresMode, decimalPlacesMode, multipleMode, notationMode];

export default function RoundingScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={modes} />;
}
