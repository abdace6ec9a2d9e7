import { lruMemoize } from '@reduxjs/toolkit';

import type { FieldValues } from '@/components/form/field';
import { createListField } from '@/components/form/fields/listField';
import { createPercentField } from '@/components/form/fields/numberFields';
import { ToolForm } from '@/components/form/ToolForm';
import type { ResultItem, ToolResult } from '@/components/results/toolResult';
import { TableCard } from '@/components/table/TableCard';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { discountCashFlows } from '@/lib/finance/cashFlow/discountCashFlows';
import { MAX_RATE_DECIMALS } from '@/lib/finance/cashFlow/findInternalRates';
import {
  summarizeCashFlows,
  type CashFlowSummary,
} from '@/lib/finance/cashFlow/summarizeCashFlows';
import type { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { CashFlowChart } from './growth/CashFlowChart';

const fields = {
  flows: createListField({ label: 'Cash flows', initialValue: '-10000, 3000, 4200, 6800' }),
  discountRatePercent: createPercentField({
    label: 'Discount rate',
    initialValue: '10',
    min: -99,
    max: 1000,
    presets: ['5', '8', '10', '12', '15'],
  }),
};

// Typing a discount rate does not repeat the search for the IRR.
const summarizeCachedFlows = lruMemoize(summarizeCashFlows);

function formatRates(
  { internalRates: { ratePercents, isComplete } }: CashFlowSummary,
  { formatList, formatPercent }: NumberFormatter,
): string {
  if (ratePercents.length === 0) return isComplete ? 'None' : 'Not found';
  return formatList(ratePercents.map((percent) => formatPercent(percent, MAX_RATE_DECIMALS)));
}

function getRateNotes(
  { internalRates: { ratePercents, isComplete }, signChangeCount }: CashFlowSummary,
  { formatInteger }: NumberFormatter,
): string[] {
  if (signChangeCount === 0) {
    return ['No IRR exists: it needs both money out (a negative amount) and money in.'];
  }
  if (signChangeCount === 1) return [];

  const signText = `The cash flows change sign ${formatInteger(signChangeCount)} times`;
  if (!isComplete) return [`${signText}, and may have IRRs that were not found. Go by the NPV.`];
  if (ratePercents.length === 0) return ['No IRR exists: the NPV does not reach 0 at any rate.'];
  if (ratePercents.length === 1) return [`${signText}, but have only this IRR.`];
  return [`${signText}, and there are several IRRs. Go by the NPV instead.`];
}

function describePayback(
  periods: Decimal | null,
  { formatFixed }: NumberFormatter,
): Omit<ResultItem, 'label'> {
  if (!periods) return { value: 'Not reached' };
  return periods.isZero()
    ? { value: 'Immediate' }
    : { value: formatFixed(periods, 2), unit: 'periods' };
}

function buildCashFlowResult(
  { flows, discountRatePercent }: FieldValues<typeof fields>,
  formatter: NumberFormatter,
): ToolResult {
  const { formatMoney } = formatter;
  const summary = summarizeCachedFlows(flows);
  const discounted = discountCashFlows(summary.fixedPointFlows, discountRatePercent);

  function formatRow(period: number, rowFormatter: NumberFormatter): string[] {
    const { presentValue, runningTotal } = discounted.getRow(period);
    const amounts = [flows[period], presentValue, runningTotal];
    return [
      rowFormatter.formatInteger(period),
      ...amounts.map((amount) => rowFormatter.formatMoney(amount)),
    ];
  }

  return {
    primary: { label: 'Net present value', value: formatMoney(discounted.netPresentValue) },
    caption: 'The first cash flow happens today',
    tiles: [
      { label: 'IRR', value: formatRates(summary, formatter) },
      { label: 'Payback', ...describePayback(summary.paybackPeriods, formatter) },
    ],
    notes: getRateNotes(summary, formatter),
    details: [
      { label: 'Discounted payback', ...describePayback(discounted.paybackPeriods, formatter) },
      { label: 'Sum of cash flows', value: formatMoney(summary.netTotal) },
    ],
    content: (
      <>
        <CashFlowChart flows={summary.fixedPointFlows} />
        <TableCard
          title="Period by period"
          columns={['Period', 'Cash flow', 'Present value', 'Running NPV']}
          rowCount={flows.length}
          formatRow={formatRow}
        />
      </>
    ),
    formula: 'NPV = sum of flow ÷ (1 + rate)^period\nIRR = the rate at which NPV is 0',
    explanation:
      'Cash flows are one period apart, so enter 0 for a period without one. Both rates are per period. The first flow is not discounted: in a spreadsheet, use first flow + NPV() of the rest.\n\nPayback is the time from which the running total stays at or above 0, with each flow spread evenly over its period.',
  };
}

export default function CashFlowScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} fields={fields} buildResult={buildCashFlowResult} />;
}
