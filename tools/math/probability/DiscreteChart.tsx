import { BarChart } from '@/components/charts/BarChart';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import type { DiscreteDistribution } from '@/lib/probability/discreteDistributions';
import { calculateComparisons } from '@/lib/probability/discreteProbability';
import { formatProbability } from '@/lib/probability/probability';
import { sampleMasses } from '@/lib/probability/sampleMasses';

import type { CountEvent } from './countEvent';

type DiscreteChartProps = { distribution: DiscreteDistribution; event: CountEvent; xLabel: string };

export function DiscreteChart({ distribution, event, xLabel }: DiscreteChartProps) {
  const formatter = useNumberFormatter();
  const { formatInteger } = formatter;
  const { samples, step } = sampleMasses(distribution);
  const selectMasses = (isIncluded: boolean) =>
    samples.map(({ count, mass }) => (event.includesCount(count) === isIncluded ? mass : 0));
  const hasEventBar = samples.some(({ count }) => event.includesCount(count));
  const eventLabel = hasEventBar ? event.description : `${event.description}, not on the chart`;

  function formatReadout(barIndex: number): string {
    const { count } = samples[barIndex];
    const probability = calculateComparisons(distribution, count).exactly;
    return `P(X = ${formatInteger(count)}) = ${formatProbability(probability, formatter)}`;
  }

  return (
    <BarChart
      title="Distribution"
      summary={`Probability of each count, highest at ${formatInteger(distribution.mode)}. Highlighted: ${eventLabel}`}
      barLabels={samples.map(({ count }) => formatInteger(count))}
      series={[
        { label: eventLabel, accent: 'orange', values: selectMasses(true) },
        { label: 'Other counts', accent: 'blue', values: selectMasses(false) },
      ]}
      xLabel={step === 1 ? xLabel : `${xLabel}, in steps of ${formatInteger(step)}`}
      formatReadout={formatReadout}
    />
  );
}
