import { mapField, type FieldValues } from '@/components/form/field';
import { createChoiceField } from '@/components/form/fields/choiceField';
import { createMoneyField, createPercentField } from '@/components/form/fields/numberFields';
import { ToolForm } from '@/components/form/ToolForm';
import { createMode } from '@/components/form/toolMode';
import type { ToolResult } from '@/components/results/toolResult';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { convertYearsToMonthCount } from '@/lib/finance/growth/duration';
import type { GrowthSchedule } from '@/lib/finance/growth/growthSchedule';
import { calculateEffectiveRate } from '@/lib/finance/growth/interest';
import {
  calculateInvestmentGrowth,
  calculateRequiredDeposit,
  type InvestmentTerms,
} from '@/lib/finance/growth/investment';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { createDurationField } from './growth/durationField';
import { getFactorFormulas } from './growth/getFactorFormulas';
import { GrowthChart } from './growth/GrowthChart';
import { GrowthTable } from './growth/GrowthTable';
import { returnMode } from './growth/returnMode';

const CONVENTIONS =
  'The annual return is a steady nominal rate, compounded monthly, before tax, fees and inflation.';

const initialAmount = createMoneyField({
  label: 'Starting amount',
  initialValue: '5000',
  width: 'half',
});

const termFields = {
  annualReturnPercent: createPercentField({
    label: 'Annual return',
    initialValue: '7',
    min: -100,
    presets: ['3', '5', '7', '10', '12'],
  }),
  monthCount: mapField(createDurationField('20', ['years', 'months']), convertYearsToMonthCount),
  paymentTiming: createChoiceField({
    label: 'Deposits at',
    options: [
      { value: 'end', label: 'Month’s end' },
      { value: 'start', label: 'Month’s start' },
    ],
  }),
};

const growthFields = {
  initialAmount,
  monthlyDeposit: createMoneyField({
    label: 'Monthly deposit',
    initialValue: '300',
    width: 'half',
  }),
  ...termFields,
};

const goalFields = {
  goalAmount: createMoneyField({
    label: 'Goal amount',
    initialValue: '250000',
    greaterThan: 0,
    width: 'half',
  }),
  initialAmount,
  ...termFields,
};

function describeSchedule(
  schedule: GrowthSchedule,
  { annualReturnPercent }: InvestmentTerms,
  { formatMoney, formatPercent }: NumberFormatter,
): Pick<ToolResult, 'tiles' | 'details' | 'content'> {
  const effectivePercent = calculateEffectiveRate(annualReturnPercent, 'monthly');
  return {
    tiles: [
      { label: 'Paid in', value: formatMoney(schedule.totalContributions) },
      { label: 'Growth', value: formatMoney(schedule.totalInterest) },
    ],
    details: [{ label: 'Effective annual return', value: formatPercent(effectivePercent, 4) }],
    content: (
      <>
        <GrowthChart schedule={schedule} contributionsLabel="Paid in" />
        <GrowthTable
          title="Year by year"
          schedule={schedule}
          columns={['Deposits', 'Growth', 'Balance']}
        />
      </>
    ),
  };
}

function buildGrowthResult(
  values: FieldValues<typeof growthFields>,
  formatter: NumberFormatter,
): ToolResult {
  const schedule = calculateInvestmentGrowth(values);
  return {
    ...describeSchedule(schedule, values, formatter),
    primary: { label: 'Final balance', value: formatter.formatMoney(schedule.finalBalance) },
    formula: `Balance = start × G + deposit × A\n${getFactorFormulas(values.paymentTiming)}`,
    explanation: `${CONVENTIONS} Only the amounts shown are rounded, as with a spreadsheet’s FV().`,
  };
}

function buildGoalResult(
  values: FieldValues<typeof goalFields>,
  formatter: NumberFormatter,
): ToolResult {
  const monthlyDeposit = calculateRequiredDeposit(values);
  const schedule = calculateInvestmentGrowth({ ...values, monthlyDeposit });
  const balanceText = formatter.formatMoney(schedule.finalBalance);
  return {
    ...describeSchedule(schedule, values, formatter),
    primary: { label: 'Monthly deposit needed', value: formatter.formatMoney(monthlyDeposit) },
    caption: monthlyDeposit.isZero()
      ? `The starting amount alone meets the goal: it ends at ${balanceText}`
      : `Ends at ${balanceText}`,
    formula: `Deposit = (goal − start × G) ÷ A\n${getFactorFormulas(values.paymentTiming)}`,
    explanation: `${CONVENTIONS} The deposit is rounded up so that it reaches the goal, and can be one cent above a spreadsheet’s PMT().`,
  };
}

const modes = [
  createMode({
    id: 'growth',
    label: 'Growth',
    fields: growthFields,
    buildResult: buildGrowthResult,
  }),
  createMode({ id: 'goal', label: 'Goal', fields: goalFields, buildResult: buildGoalResult }),
  returnMode,
];

export default function InvestmentScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={modes} />;
}
