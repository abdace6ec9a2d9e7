import { memo } from 'react';

import { BarChart } from '@/components/charts/BarChart';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import { createRange } from '@/lib/createRange';
import type { FixedPointList } from '@/lib/finance/cashFlow/fixedPoint';
import { unscaleInteger } from '@/lib/integers/decimalScale';

/** Narrower bars could not be seen or touched, so longer series sum several periods per bar. */
const MAX_BAR_COUNT = 100;

export const CashFlowChart = memo(function CashFlowChart({ flows }: { flows: FixedPointList }) {
  const { integers, scale } = flows;
  const { formatInteger, formatMoney } = useNumberFormatter();
  const periodsPerBar = Math.ceil(integers.length / MAX_BAR_COUNT);
  const bars = createRange(Math.ceil(integers.length / periodsPerBar)).map((barIndex) => {
    const firstPeriod = barIndex * periodsPerBar;
    const barFlows = integers.slice(firstPeriod, firstPeriod + periodsPerBar);
    const sum = barFlows.reduce((total, flow) => total + flow);
    return {
      firstPeriod,
      lastPeriod: firstPeriod + barFlows.length - 1,
      total: unscaleInteger(sum, scale),
    };
  });
  const totals = bars.map(({ total }) => total.toNumber());

  function describeBar(barIndex: number): string {
    const { firstPeriod, lastPeriod, total } = bars[barIndex];
    const periods =
      firstPeriod === lastPeriod
        ? `Period ${formatInteger(firstPeriod)}`
        : `Periods ${formatInteger(firstPeriod)} to ${formatInteger(lastPeriod)}`;
    return `${periods}: ${formatMoney(total)}`;
  }

  return (
    <BarChart
      title={
        periodsPerBar === 1 ? 'Cash flow per period' : `Net cash flow per ${periodsPerBar} periods`
      }
      summary={`${formatInteger(integers.length)} cash flows. ${describeBar(0)}. ${describeBar(bars.length - 1)}.`}
      barLabels={bars.map(({ firstPeriod }) => formatInteger(firstPeriod))}
      series={[
        { label: 'Money in', accent: 'green', values: totals.map((total) => Math.max(total, 0)) },
        { label: 'Money out', accent: 'rose', values: totals.map((total) => Math.min(total, 0)) },
      ]}
      xLabel="Period"
      formatReadout={describeBar}
    />
  );
});
