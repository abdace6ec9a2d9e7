import type { FieldValues } from '@/components/form/field';
import { ToolForm } from '@/components/form/ToolForm';
import { createMode } from '@/components/form/toolMode';
import type { ToolResult } from '@/components/results/toolResult';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import {
  calculateRetirementIncome,
  calculateSavingsDuration,
  MAX_AGE,
} from '@/lib/finance/growth/retirement';
import { formatYearsAndMonths, MONTHS_PER_YEAR } from '@/lib/finance/periods';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatCount } from '@/lib/text/formatCount';

import { getFactorFormulas } from './growth/getFactorFormulas';
import { durationFields, incomeFields } from './growth/retirementFields';
import { RetirementTimeline } from './growth/RetirementTimeline';

const METHOD = {
  formula: [
    'Savings = start × G + deposit × A',
    getFactorFormulas('end'),
    'Today’s money = amount ÷ (1 + inflation)^years',
  ].join('\n'),
  explanation:
    'Returns are steady nominal rates, compounded monthly, and stay the same in retirement unless you enter another. Deposits and withdrawals are made at each month’s end. Deposits stay level, and withdrawals rise with inflation once a year. The chart and tables are in future money. Tax, fees and pensions are left out.',
};

function buildIncomeResult(
  values: FieldValues<typeof incomeFields>,
  { formatMoney }: NumberFormatter,
): ToolResult {
  const projection = calculateRetirementIncome(values);
  const { savingSchedule, realSavings, firstWithdrawal, realIncome } = projection;
  return {
    ...METHOD,
    primary: { label: 'Savings at retirement', value: formatMoney(savingSchedule.finalBalance) },
    caption: firstWithdrawal.isZero()
      ? undefined
      : `Pays a monthly income until age ${values.endAge}`,
    tiles: [
      { label: 'In today’s money', value: formatMoney(realSavings) },
      { label: 'First monthly income', value: formatMoney(firstWithdrawal) },
    ],
    details: [
      { label: 'Income in today’s money', value: formatMoney(realIncome) },
      { label: 'Paid in', value: formatMoney(savingSchedule.totalContributions) },
      { label: 'Growth until retirement', value: formatMoney(savingSchedule.totalInterest) },
    ],
    content: <RetirementTimeline currentAge={values.currentAge} projection={projection} />,
  };
}

function describeDuration(
  { isPerpetual, drawdownSchedule, fundedMonthCount }: ReturnType<typeof calculateSavingsDuration>,
  retirementAge: number,
): { value: string; caption: string } {
  if (isPerpetual) {
    return {
      value: 'Indefinitely',
      caption: 'They never run out: returns cover spending and inflation',
    };
  }
  if (!drawdownSchedule.finalBalance.isZero()) {
    return {
      value: `Over ${formatCount(MAX_AGE - retirementAge, 'year')}`,
      caption: `Money is still left at age ${MAX_AGE}`,
    };
  }
  const yearCount = Math.floor(fundedMonthCount / MONTHS_PER_YEAR);
  return {
    value: fundedMonthCount === 0 ? 'Under a month' : formatYearsAndMonths(fundedMonthCount),
    caption: `They run out at age ${retirementAge + yearCount}`,
  };
}

function buildDurationResult(
  values: FieldValues<typeof durationFields>,
  { formatMoney }: NumberFormatter,
): ToolResult {
  const projection = calculateSavingsDuration(values);
  const { savingSchedule, realSavings, firstWithdrawal } = projection;
  const { value, caption } = describeDuration(projection, values.retirementAge);
  return {
    ...METHOD,
    primary: { label: 'Savings last', value },
    caption,
    tiles: [
      { label: 'At retirement', value: formatMoney(savingSchedule.finalBalance) },
      { label: 'First withdrawal', value: formatMoney(firstWithdrawal) },
    ],
    details: [{ label: 'Savings in today’s money', value: formatMoney(realSavings) }],
    content: <RetirementTimeline currentAge={values.currentAge} projection={projection} />,
  };
}

const modes = [
  createMode({
    id: 'income',
    label: 'Savings',
    fields: incomeFields,
    buildResult: buildIncomeResult,
  }),
  createMode({
    id: 'duration',
    label: 'How long they last',
    fields: durationFields,
    buildResult: buildDurationResult,
  }),
];

export default function RetirementScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={modes} />;
}
