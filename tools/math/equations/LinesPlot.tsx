import { LineChart } from '@/components/charts/LineChart';
import type { Series } from '@/components/charts/SeriesPath';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import { formatLinearEquation } from '@/lib/algebra/formatSystem';
import { convertSampleToFraction, convertToFloat, sampleLines } from '@/lib/algebra/plotSamples';
import type { SystemSolution } from '@/lib/algebra/solveSystem';
import type { Point } from '@/lib/charts/createAxis';
import type { Matrix } from '@/lib/matrix/matrix';

import { formatCoordinates } from './formatCoordinates';

const LINE_ACCENTS = ['blue', 'green'] as const;

function findSolutionPoints({ kind, expressions }: SystemSolution): Point[] {
  if (kind !== 'unique') return [];
  const [x, y] = expressions.map(([constant]) => convertToFloat(constant));
  return [{ x, y }];
}

/** The lines of a system in x and y. */
export function LinesPlot({
  equations,
  solution,
}: {
  equations: Matrix;
  solution: SystemSolution;
}) {
  const formatter = useNumberFormatter();
  const solutionPoints = findSolutionPoints(solution);
  const lines = sampleLines(equations, solutionPoints);
  if (lines.length === 0) return null;

  const labels = lines.map(({ equation }) => formatLinearEquation(equation, formatter));
  const series = lines.map(({ points }, index): Series => ({
    label: labels[index],
    accent: LINE_ACCENTS[index],
    shape: 'line',
    points,
  }));
  if (solutionPoints.length > 0) {
    series.push({ label: 'Solution', accent: 'orange', shape: 'dots', points: solutionPoints });
  }

  function formatReadout(pointIndex: number): string {
    const [a, b, c] = lines[0].equation;
    const point = lines[0].points[pointIndex];
    if (b.equals(0)) {
      return formatCoordinates(c.div(a), convertSampleToFraction(point.y), formatter);
    }
    const x = convertSampleToFraction(point.x);
    return formatCoordinates(x, c.sub(a.mul(x)).div(b), formatter);
  }

  return (
    <LineChart
      title="Graph"
      summary={`Graph of ${labels.join(' and ')}`}
      series={series}
      xAxis={{ label: 'x' }}
      formatReadout={formatReadout}
    />
  );
}
