import { LineChart } from '@/components/charts/LineChart';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import { sampleSales, type BreakEvenInput } from '@/lib/finance/pricing/breakEven';

type BreakEvenChartProps = { input: BreakEvenInput; breakEvenCount: number };

export function BreakEvenChart({ input, breakEvenCount }: BreakEvenChartProps) {
  const { formatInteger, formatMoney } = useNumberFormatter();
  const samples = sampleSales(input, breakEvenCount);
  const getPoints = (key: 'revenue' | 'totalCosts') =>
    samples.map((sales) => ({ x: sales.unitCount, y: sales[key].toNumber() }));

  function formatReadout(index: number): string {
    const { unitCount, profit } = samples[index];
    const outcome = profit.lessThan(0) ? 'loss' : 'profit';
    return `${formatInteger(unitCount)} sold: ${outcome} of ${formatMoney(profit.abs())}`;
  }

  return (
    <LineChart
      title="Revenue and costs"
      summary={`Revenue covers the total costs from ${formatInteger(breakEvenCount)} sold.`}
      series={[
        { label: 'Revenue', accent: 'green', shape: 'area', points: getPoints('revenue') },
        { label: 'Total costs', accent: 'rose', shape: 'line', points: getPoints('totalCosts') },
      ]}
      xAxis={{ label: 'Units sold', isInteger: true }}
      formatReadout={formatReadout}
    />
  );
}
