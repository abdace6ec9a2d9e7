import { LineChart } from '@/components/charts/LineChart';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import { createRange } from '@/lib/createRange';
import type { Decimal } from '@/lib/number/decimal';
import {
  calculateNormalBelow,
  type NormalDistribution,
  type NormalRegion,
} from '@/lib/probability/normal';
import { formatProbability } from '@/lib/probability/probability';

const MAX_Z = 4;
const SAMPLES_PER_DEVIATION = 10;
const CURVE_Z_SCORES = createRange(
  2 * MAX_Z * SAMPLES_PER_DEVIATION + 1,
  -MAX_Z * SAMPLES_PER_DEVIATION,
).map((index) => index / SAMPLES_PER_DEVIATION);

type NormalChartProps = {
  distribution: NormalDistribution;
  region: NormalRegion;
  /** The z-scores of the region's one or two bounds. */
  zScores: readonly Decimal[];
  eventLabel: string;
};

function getShadedZScores(region: NormalRegion, bounds: number[]): number[] {
  const lowerZ = region === 'below' ? -Infinity : bounds[0];
  const upperZ = region === 'above' ? Infinity : bounds[bounds.length - 1];
  const innerZScores = CURVE_Z_SCORES.filter((z) => z > lowerZ && z < upperZ);
  return [lowerZ, ...innerZScores, upperZ].filter((z) => Math.abs(z) <= MAX_Z);
}

export function NormalChart({ distribution, region, zScores, eventLabel }: NormalChartProps) {
  const formatter = useNumberFormatter();
  const mean = distribution.mean.toNumber();
  const deviation = distribution.standardDeviation.toNumber();
  const createPoint = (z: number) => ({
    x: mean + z * deviation,
    y: Math.exp((-z * z) / 2) / (deviation * Math.sqrt(2 * Math.PI)),
  });
  const shadedPoints = getShadedZScores(
    region,
    zScores.map((z) => z.toNumber()),
  ).map(createPoint);

  function formatReadout(index: number): string {
    const x = distribution.standardDeviation.times(CURVE_Z_SCORES[index]).plus(distribution.mean);
    return `P(X ≤ ${formatter.formatExact(x)}) = ${formatProbability(calculateNormalBelow(distribution, x), formatter)}`;
  }

  return (
    <LineChart
      title="Distribution"
      summary={`Bell curve with the area of ${eventLabel} shaded`}
      series={[
        {
          label: 'Density',
          accent: 'blue',
          shape: 'line',
          points: CURVE_Z_SCORES.map(createPoint),
        },
        {
          label: shadedPoints.length > 0 ? eventLabel : `${eventLabel}, off the chart`,
          accent: 'orange',
          shape: 'area',
          points: shadedPoints,
        },
      ]}
      xAxis={{ label: 'x' }}
      yAxis={{ domain: [0, createPoint(0).y * 1.05] }}
      formatReadout={formatReadout}
    />
  );
}
