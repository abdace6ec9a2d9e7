import type { FieldValues } from '@/components/form/field';
import { createMoneyField } from '@/components/form/fields/numberFields';
import { createMode } from '@/components/form/toolMode';
import type { ToolResult } from '@/components/results/toolResult';
import { calculateReturn } from '@/lib/finance/growth/investment';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { createDurationField } from './durationField';

const fields = {
  startValue: createMoneyField({
    label: 'Start value',
    initialValue: '10000',
    greaterThan: 0,
    width: 'half',
  }),
  endValue: createMoneyField({ label: 'End value', initialValue: '18000', width: 'half' }),
  years: createDurationField('5'),
};

function buildReturnResult(
  values: FieldValues<typeof fields>,
  { formatExact, formatMoney, formatNumber, formatPercent }: NumberFormatter,
): ToolResult {
  const { startValue, endValue, years } = values;
  const { gain, totalReturnPercent, annualReturnPercent } = calculateReturn(values);
  const annualReturnText = formatPercent(annualReturnPercent, 2);
  return {
    primary: { label: 'Annual return (CAGR)', value: annualReturnText },
    caption: years.lessThan(1) ? 'If the same pace held for a whole year' : undefined,
    tiles: [
      { label: gain.isNegative() ? 'Loss' : 'Gain', value: formatMoney(gain.abs()) },
      { label: 'Total return', value: formatPercent(totalReturnPercent, 2) },
    ],
    formula: 'CAGR = (end ÷ start)^(1 ÷ years) − 1\nTotal return = (end − start) ÷ start',
    steps: [
      `(${formatExact(endValue)} ÷ ${formatExact(startValue)})^(1 ÷ ${formatNumber(years, 6)}) − 1 = ${annualReturnText}`,
    ],
    explanation:
      'The compound annual growth rate (CAGR) is the steady rate, compounded yearly, that turns the start value into the end value. A year has 365 days. If money was added or taken out along the way, use the IRR of the cash flow tool.',
  };
}

export const returnMode = createMode({
  id: 'return',
  label: 'Return',
  fields,
  buildResult: buildReturnResult,
});
