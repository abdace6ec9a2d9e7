import { useState } from 'react';
import { Circle, G, Line } from 'react-native-svg';

import { useAppTheme } from '@/hooks/useAppTheme';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import { createAxis, type AxisOptions, type Point } from '@/lib/charts/createAxis';
import { clampNumber } from '@/lib/number/clampNumber';

import { ChartAxes, getPlotLeft, PLOT_BOTTOM, PLOT_TOP } from './ChartAxes';
import { ChartCard, type ChartProps } from './ChartCard';
import { SeriesPath, type Series } from './SeriesPath';

const MARKER_RADIUS = 5;

type LineChartProps = ChartProps & {
  series: readonly Series[];
  xAxis: AxisOptions;
  /** The title or the legend names what the y axis shows. */
  yAxis?: Omit<AxisOptions, 'label'>;
  /** Describes the touched point of the first series, from exact values where they exist. */
  formatReadout: (pointIndex: number) => string;
};

function findNearestIndex(points: readonly Point[], x: number): number {
  const getDistance = (index: number) => Math.abs(points[index].x - x);
  return points.reduce(
    (nearest, _, index) => (getDistance(index) < getDistance(nearest) ? index : nearest),
    0,
  );
}

/** Lines, areas and scattered dots on shared axes. */
export function LineChart({ series, xAxis, yAxis, formatReadout, ...chartProps }: LineChartProps) {
  const { colors } = useAppTheme();
  const formatter = useNumberFormatter();
  const { width, onLayout } = useLayoutSize();
  const [touchedIndex, setTouchedIndex] = useState(-1);

  const allPoints = series.flatMap(({ points }) => points);
  const baseline = series.some(({ shape }) => shape === 'area') ? [0] : [];
  const yValues = allPoints.map((point) => point.y).concat(baseline);
  const y = createAxis(
    yValues,
    { ...yAxis, range: [PLOT_BOTTOM, PLOT_TOP], isRounded: true },
    formatter,
  );
  const xRange = [getPlotLeft(y.ticks) + MARKER_RADIUS, width - MARKER_RADIUS - 1] as const;
  const x = createAxis(
    allPoints.map((point) => point.x),
    { ...xAxis, range: xRange },
    formatter,
  );

  const scaledSeries = series.map((item) => ({
    ...item,
    points: item.points.map((point) => ({ x: x.scale(point.x), y: y.scale(point.y) })),
  }));
  const marker: Point | undefined = scaledSeries[0].points[touchedIndex];

  return (
    <ChartCard
      {...chartProps}
      width={width}
      legendItems={series}
      readout={marker && formatReadout(touchedIndex)}
      onLayout={onLayout}
      onTouch={(touchX) => setTouchedIndex(findNearestIndex(scaledSeries[0].points, touchX))}
    >
      <ChartAxes width={width} xTicks={x.ticks} yTicks={y.ticks} xLabel={xAxis.label} />
      {scaledSeries.map((item, index) => (
        <SeriesPath
          key={index}
          {...item}
          baselineY={clampNumber(y.scale(0), PLOT_TOP, PLOT_BOTTOM)}
        />
      ))}
      {marker && Number.isFinite(marker.y) && (
        <G stroke={colors.text}>
          <Line x1={marker.x} x2={marker.x} y1={PLOT_TOP} y2={PLOT_BOTTOM} strokeDasharray="3 3" />
          <Circle
            cx={marker.x}
            cy={marker.y}
            r={MARKER_RADIUS}
            fill={colors.card}
            strokeWidth={2}
          />
        </G>
      )}
    </ChartCard>
  );
}
