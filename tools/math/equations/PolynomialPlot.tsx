import { LineChart } from '@/components/charts/LineChart';
import type { Series } from '@/components/charts/SeriesPath';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import { formatPolynomial } from '@/lib/algebra/formatPolynomial';
import { describeRoots } from '@/lib/algebra/formatRoots';
import {
  convertSampleToFraction,
  convertToFloat,
  samplePolynomial,
} from '@/lib/algebra/plotSamples';
import { evaluatePolynomial } from '@/lib/algebra/polynomial';
import type { PolynomialSolution } from '@/lib/algebra/solvePolynomial';

import { formatCoordinates } from './formatCoordinates';

export function PolynomialPlot({ solution }: { solution: PolynomialSolution }) {
  const formatter = useNumberFormatter();
  const label = `y = ${formatPolynomial(solution.polynomial, formatter)}`;
  const points = samplePolynomial(solution);
  const rootPoints = solution.realRoots.map((root) => ({ x: convertToFloat(root), y: 0 }));

  const series: Series[] = [{ label, accent: 'blue', shape: 'line', points }];
  if (rootPoints.length > 0) {
    series.push({ label: 'Real roots', accent: 'orange', shape: 'dots', points: rootPoints });
  }
  // y = 0 stays in view, to show that a curve without real roots does not reach it.
  const yValues = [0, ...points.map(({ y }) => y)];

  function formatReadout(pointIndex: number): string {
    const x = convertSampleToFraction(points[pointIndex].x);
    return formatCoordinates(x, evaluatePolynomial(solution.polynomial, x), formatter);
  }

  return (
    <LineChart
      title="Graph"
      summary={`Graph of ${label}, which has ${describeRoots(solution)}`}
      series={series}
      xAxis={{ label: 'x' }}
      yAxis={{ domain: [Math.min(...yValues), Math.max(...yValues)] }}
      formatReadout={formatReadout}
    />
  );
}
