import { makeOptional } from '@/components/form/field';
import {
  createIntegerField,
  createMoneyField,
  createPercentField,
} from '@/components/form/fields/numberFields';
import { MAX_AGE } from '@/lib/finance/growth/retirement';

/** Over MAX_AGE years, a higher rate would need more than the working precision to keep the cents. */
const MAX_RATE_PERCENT = 50;
const RATE_RANGE = { min: -MAX_RATE_PERCENT, max: MAX_RATE_PERCENT };
const AGE_OPTIONS = { min: 0, max: 100, width: 'half' } as const;

const planFields = {
  currentAge: createIntegerField({ label: 'Current age', initialValue: '35', ...AGE_OPTIONS }),
  retirementAge: createIntegerField({
    label: 'Retirement age',
    initialValue: '65',
    ...AGE_OPTIONS,
  }),
  currentSavings: createMoneyField({
    label: 'Current savings',
    initialValue: '50000',
    width: 'half',
  }),
  monthlyDeposit: createMoneyField({
    label: 'Monthly deposit',
    initialValue: '500',
    width: 'half',
  }),
  annualReturnPercent: createPercentField({
    label: 'Annual return',
    initialValue: '6',
    ...RATE_RANGE,
    width: 'half',
  }),
  inflationPercent: createPercentField({
    label: 'Inflation',
    initialValue: '2.5',
    ...RATE_RANGE,
    min: -10,
    width: 'half',
  }),
  retiredReturnPercent: makeOptional(
    createPercentField({ label: 'Return once retired', ...RATE_RANGE, width: 'half' }),
  ),
};

export const incomeFields = {
  ...planFields,
  endAge: createIntegerField({
    label: 'Income to age',
    initialValue: '90',
    min: 1,
    max: MAX_AGE,
    width: 'third',
  }),
};

export const durationFields = {
  monthlySpending: createMoneyField({
    label: 'Monthly spending in today’s money',
    initialValue: '2500',
    greaterThan: 0,
  }),
  ...planFields,
};
