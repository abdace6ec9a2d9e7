import { createChoiceField } from '@/components/form/fields/choiceField';
import { createNumberField, createPercentField } from '@/components/form/fields/numberFields';
import { createMode } from '@/components/form/toolMode';
import { formatEquality } from '@/lib/arithmetic/formatEquality';
import {
  calculateMultiplier,
  calculateOriginalValue,
  calculatePercentChange,
  type ChangeDirection,
} from '@/lib/arithmetic/percentage';
import { subtractWithoutResidue, type Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatOperand } from '@/lib/text/mathNotation';

const NEGATIVE_VALUE_NOTE =
  'The percentage changes the size of a negative value, so an increase moves it away from 0.';

const changeFields = {
  changePercent: createPercentField({
    label: 'Percent',
    initialValue: '15',
    max: undefined,
    width: 'half',
  }),
  direction: createChoiceField({
    label: 'Direction',
    options: [
      { value: 'increase', label: 'Increase' },
      { value: 'decrease', label: 'Decrease' },
    ],
  }),
};

function describeMultiplierStep(
  percent: Decimal,
  direction: ChangeDirection,
  { formatExact }: NumberFormatter,
): string {
  const operator = direction === 'increase' ? '+' : '−';
  const multiplier = calculateMultiplier(percent, direction);
  return `Find the multiplier:\n1 ${operator} ${formatExact(percent)} ÷ 100 = ${formatExact(multiplier)}`;
}

function describeDirection(difference: Decimal): string {
  if (difference.isZero()) return 'No change';
  return difference.isPositive() ? 'Increase' : 'Decrease';
}

export const changeMode = createMode({
  id: 'change',
  label: 'Change',
  fields: {
    oldValue: createNumberField({ label: 'From', initialValue: '80', width: 'half' }),
    newValue: createNumberField({ label: 'To', initialValue: '92', width: 'half' }),
  },
  buildResult({ oldValue, newValue }, formatter) {
    const { formatExact, formatNumber, formatPercent } = formatter;
    const { difference, percent } = calculatePercentChange(oldValue, newValue);
    const plusSign = percent.greaterThan(0) ? '+' : '';
    return {
      primary: { label: 'Percent change', value: plusSign + formatPercent(percent) },
      tiles: [
        { label: 'Difference', value: formatNumber(difference) },
        { label: 'Direction', value: describeDirection(difference) },
      ],
      formula: 'Change = (to − from) ÷ |from| × 100',
      steps: [
        `Find the difference:\n${formatExact(newValue)} − ${formatOperand(formatExact(oldValue))} = ${formatExact(difference)}`,
        `Compare it with the starting value:\n${formatExact(difference)} ÷ ${formatExact(oldValue.abs())} × 100 ${formatEquality(percent, formatter)}%`,
      ],
      explanation:
        'The starting value counts without its sign, so a rise is always a positive change.',
    };
  },
});

export const applyChangeMode = createMode({
  id: 'apply-change',
  label: 'Increase or decrease',
  fields: {
    value: createNumberField({ label: 'Value', initialValue: '80', width: 'half' }),
    ...changeFields,
  },
  buildResult({ value, changePercent, direction }, formatter) {
    const { formatExact, formatNumber } = formatter;
    const multiplier = calculateMultiplier(changePercent, direction);
    const newValue = value.times(multiplier);
    return {
      primary: { label: 'New value', value: formatNumber(newValue) },
      tiles: [
        { label: 'Difference', value: formatNumber(subtractWithoutResidue(newValue, value)) },
      ],
      notes: value.lessThan(0) ? [NEGATIVE_VALUE_NOTE] : [],
      formula: 'New value = value × (1 ± percent ÷ 100)',
      steps: [
        describeMultiplierStep(changePercent, direction, formatter),
        `Multiply the value by it:\n${formatExact(value)} × ${formatOperand(formatExact(multiplier))} ${formatEquality(newValue, formatter)}`,
      ],
    };
  },
});

export const reverseChangeMode = createMode({
  id: 'reverse-change',
  label: 'Before a change',
  fields: {
    finalValue: createNumberField({ label: 'Final value', initialValue: '92', width: 'half' }),
    ...changeFields,
  },
  buildResult({ finalValue, changePercent, direction }, formatter) {
    const { formatExact, formatNumber } = formatter;
    const multiplier = calculateMultiplier(changePercent, direction);
    const originalValue = calculateOriginalValue(finalValue, multiplier);
    const difference = subtractWithoutResidue(finalValue, originalValue);
    return {
      primary: { label: 'Original value', value: formatNumber(originalValue) },
      tiles: [{ label: 'Difference', value: formatNumber(difference) }],
      notes: originalValue.lessThan(0) ? [NEGATIVE_VALUE_NOTE] : [],
      formula: 'Original = final ÷ (1 ± percent ÷ 100)',
      steps: [
        describeMultiplierStep(changePercent, direction, formatter),
        `Divide the final value by it:\n${formatExact(finalValue)} ÷ ${formatOperand(formatExact(multiplier))} ${formatEquality(originalValue, formatter)}`,
      ],
    };
  },
});
