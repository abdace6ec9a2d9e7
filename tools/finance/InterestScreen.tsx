import type { FieldValues } from '@/components/form/field';
import { createChoiceField } from '@/components/form/fields/choiceField';
import { createMoneyField, createPercentField } from '@/components/form/fields/numberFields';
import { ToolForm } from '@/components/form/ToolForm';
import { createMode } from '@/components/form/toolMode';
import type { ToolResult } from '@/components/results/toolResult';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import type { GrowthSchedule } from '@/lib/finance/growth/growthSchedule';
import {
  calculateCompoundInterest,
  calculateEffectiveRate,
  calculateSimpleEffectiveRate,
  calculateSimpleInterest,
  PERIODS_PER_YEAR,
  type Compounding,
} from '@/lib/finance/growth/interest';
import type { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { createDurationField } from './growth/durationField';
import { GrowthChart } from './growth/GrowthChart';
import { GrowthTable } from './growth/GrowthTable';

const simpleFields = {
  principal: createMoneyField({
    label: 'Principal',
    initialValue: '10000',
    greaterThan: 0,
    width: 'half',
  }),
  annualRatePercent: createPercentField({
    label: 'Interest rate',
    initialValue: '5',
    width: 'half',
  }),
  years: createDurationField('10'),
};

const compoundFields = {
  ...simpleFields,
  compounding: createChoiceField<Compounding>({
    label: 'Compounding',
    control: 'picker',
    width: 'half',
    initialValue: 'monthly',
    options: [
      { value: 'yearly', label: 'Yearly' },
      { value: 'semiannual', label: 'Half-yearly' },
      { value: 'quarterly', label: 'Quarterly' },
      { value: 'monthly', label: 'Monthly' },
      { value: 'weekly', label: 'Weekly' },
      { value: 'daily', label: 'Daily' },
      { value: 'continuous', label: 'Continuous' },
    ],
  }),
};

function describeSchedule(
  schedule: GrowthSchedule,
  effectiveRatePercent: Decimal,
  { formatMoney, formatPercent }: NumberFormatter,
): Omit<ToolResult, 'formula'> {
  return {
    primary: { label: 'Final balance', value: formatMoney(schedule.finalBalance) },
    tiles: [
      { label: 'Total interest', value: formatMoney(schedule.totalInterest) },
      { label: 'Effective annual rate', value: formatPercent(effectiveRatePercent, 4) },
    ],
    content: (
      <>
        <GrowthChart schedule={schedule} contributionsLabel="Principal" />
        <GrowthTable title="Year by year" schedule={schedule} columns={['Interest', 'Balance']} />
      </>
    ),
  };
}

function buildCompoundResult(
  values: FieldValues<typeof compoundFields>,
  formatter: NumberFormatter,
): ToolResult {
  const { formatExact, formatMoney, formatNumber } = formatter;
  const { principal, annualRatePercent, years, compounding } = values;
  const schedule = calculateCompoundInterest(values);
  const rateText = formatExact(annualRatePercent.dividedBy(100));

  function formatGrowthFactor(rate: string, time: string): string {
    if (compounding === 'continuous') return `e^(${rate} × ${time})`;
    const periodCount = PERIODS_PER_YEAR[compounding];
    return `(1 + ${rate} ÷ ${periodCount})^(${periodCount} × ${time})`;
  }

  return {
    ...describeSchedule(
      schedule,
      calculateEffectiveRate(annualRatePercent, compounding),
      formatter,
    ),
    formula: `Balance = principal × G\nG = ${formatGrowthFactor('rate', 'years')}`,
    steps: [
      `${formatExact(principal)} × ${formatGrowthFactor(rateText, formatNumber(years, 10))} = ${formatMoney(schedule.finalBalance)}`,
    ],
    explanation:
      'The interest rate is the nominal rate per year. The effective annual rate (APY) is what it earns in a year with compounding. A year has 12 months, 52 weeks or 365 days, and part of a period compounds too. Only the amounts shown are rounded, so a bank that rounds every credit can differ slightly.',
  };
}

function buildSimpleResult(
  values: FieldValues<typeof simpleFields>,
  formatter: NumberFormatter,
): ToolResult {
  const { formatExact, formatMoney, formatNumber } = formatter;
  const { principal, annualRatePercent, years } = values;
  const schedule = calculateSimpleInterest(values);
  return {
    ...describeSchedule(
      schedule,
      calculateSimpleEffectiveRate(annualRatePercent, years),
      formatter,
    ),
    formula: 'Interest = principal × rate × years\nBalance = principal + interest',
    steps: [
      `${formatExact(principal)} × ${formatExact(annualRatePercent)}% × ${formatNumber(years, 10)} = ${formatMoney(schedule.totalInterest)}`,
    ],
    explanation:
      'The interest rate is per year, and only the principal earns it. A year has 12 months or 365 days. The effective annual rate would give the same balance with yearly compounding.',
  };
}

const modes = [
  createMode({
    id: 'compound',
    label: 'Compound',
    fields: compoundFields,
    buildResult: buildCompoundResult,
  }),
  createMode({
    id: 'simple',
    label: 'Simple',
    fields: simpleFields,
    buildResult: buildSimpleResult,
  }),
];

export default function InterestScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={modes} />;
}
