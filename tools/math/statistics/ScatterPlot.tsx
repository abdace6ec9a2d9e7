import { LineChart } from '@/components/charts/LineChart';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import { Decimal } from '@/lib/number/decimal';
import { predictY, type Regression } from '@/lib/statistics/regression';

type ScatterPlotProps = {
  xValues: readonly Decimal[];
  yValues: readonly Decimal[];
  regression: Regression;
  equation: string;
};

export function ScatterPlot({ xValues, yValues, regression, equation }: ScatterPlotProps) {
  const { formatExact, formatInteger, formatList, formatNumber } = useNumberFormatter();
  const points = xValues.map((x, index) => ({ x: x.toNumber(), y: yValues[index].toNumber() }));
  const linePoints = [
    points.reduce((min, { x }) => Math.min(min, x), Infinity),
    points.reduce((max, { x }) => Math.max(max, x), -Infinity),
  ].map((x) => ({ x, y: predictY(regression, new Decimal(x)).toNumber() }));

  function formatReadout(index: number): string {
    const coordinates = formatList([xValues[index], yValues[index]].map(formatExact));
    return `At (${coordinates}) the line gives ${formatNumber(predictY(regression, xValues[index]))}`;
  }

  return (
    <LineChart
      title="Scatter plot"
      summary={`Scatter plot of ${formatInteger(points.length)} points with the line ${equation}`}
      series={[
        { label: 'Your points', accent: 'blue', shape: 'dots', points },
        { label: 'Best-fit line', accent: 'orange', shape: 'line', points: linePoints },
      ]}
      xAxis={{ label: 'x' }}
      formatReadout={formatReadout}
    />
  );
}
