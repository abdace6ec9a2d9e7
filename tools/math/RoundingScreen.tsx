import { createChoiceField } from '@/components/form/fields/choiceField';
import { createIntegerField, createNumberField } from '@/components/form/fields/numberFields';
import { ToolForm } from '@/components/form/ToolForm';
import { createMode } from '@/components/form/toolMode';
import {
  MAX_ROUNDING_DIGITS,
  roundToDecimalPlaces,
  roundToMultiple,
  roundToSignificantFigures,
} from '@/lib/arithmetic/rounding';
import type { ToolScreenProps } from '@/lib/catalog/tool';

import { buildNotationItems, buildRoundedItem } from './arithmetic/roundingItems';

const numberField = createNumberField({ label: 'Number', initialValue: '1234.5678' });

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
  buildResult({ number, digitCount, rule }, formatter) {
    const rounded = roundToSignificantFigures(number, digitCount, rule);
    const { scientific, engineering } = buildNotationItems(rounded.value, digitCount, formatter);
    return {
      primary: buildRoundedItem(rounded, formatter),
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
  buildResult: ({ number, decimalCount, rule }, formatter) => ({
    primary: buildRoundedItem(roundToDecimalPlaces(number, decimalCount, rule), formatter),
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
  buildResult: ({ number, multiple, rule }, formatter) => ({
    primary: buildRoundedItem(roundToMultiple(number, multiple, rule), formatter),
    formula: 'Rounded = round(number ÷ multiple) × multiple',
  }),
});

const notationMode = createMode({
  id: 'notation',
  label: 'Notation',
  fields: { number: numberField },
  buildResult({ number }, formatter) {
    const { scientific, engineering } = buildNotationItems(number, number.precision(), formatter);
    return {
      primary: scientific,
      details: [
        engineering,
        { label: 'E notation', value: scientific.copyText },
        { label: 'Written out', value: formatter.localizeText(number.toFixed()) },
      ],
      formula: 'Number = m × 10^n',
      explanation:
        'In scientific notation, m has one digit before the decimal point. In engineering notation, n is a multiple of 3.',
    };
  },
});

const modes = [significantFiguresMode, decimalPlacesMode, multipleMode, notationMode];

export default function RoundingScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={modes} />;
}
