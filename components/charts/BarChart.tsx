import { stack, stackOffsetDiverging } from 'd3-shape';
import { useState } from 'react';
import { Path, Rect } from 'react-native-svg';

import { ACCENTS } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import { createAxis } from '@/lib/charts/createAxis';
import { createRange } from '@/lib/createRange';
import { clampNumber } from '@/lib/number/clampNumber';

import { ChartAxes, getPlotLeft, PLOT_BOTTOM, PLOT_TOP } from './ChartAxes';
import { ChartCard, type ChartProps } from './ChartCard';
import type { LegendItem } from './Legend';

/** The part of its slot that a bar fills. */
const BAR_WIDTH_RATIO = 0.8;

type BarSeries = LegendItem & { values: readonly number[] };

type BarChartProps = ChartProps & {
  barLabels: readonly string[];
  /** Each has one finite value per bar. Series are stacked, negative values below the axis. */
  series: readonly BarSeries[];
  xLabel: string;
  formatReadout: (barIndex: number) => string;
};

export function BarChart({
  barLabels,
  series,
  xLabel,
  formatReadout,
  ...chartProps
}: BarChartProps) {
  const { colors, colorScheme } = useAppTheme();
  const formatter = useNumberFormatter();
  const { width, onLayout } = useLayoutSize();
  const [touchedIndex, setTouchedIndex] = useState(-1);

  const barCount = barLabels.length;
  const layers = stack<number, BarSeries>()
    .keys(series)
    .value((barIndex, { values }) => values[barIndex])
    .offset(stackOffsetDiverging)(createRange(barCount));
  const isInteger = series.every(({ values }) => values.every(Number.isInteger));
  const y = createAxis(
    layers.flat(2),
    { range: [PLOT_BOTTOM, PLOT_TOP], isRounded: true, isInteger },
    formatter,
  );
  const left = getPlotLeft(y.ticks);
  const slotWidth = (width - left) / barCount;
  const getCenterX = (barIndex: number) => left + (barIndex + 0.5) * slotWidth;
  const isTouched = touchedIndex >= 0 && touchedIndex < barCount;

  return (
    <ChartCard
      {...chartProps}
      width={width}
      legendItems={series}
      readout={isTouched ? formatReadout(touchedIndex) : undefined}
      onLayout={onLayout}
      onTouch={(x) =>
        setTouchedIndex(clampNumber(Math.floor((x - left) / slotWidth), 0, barCount - 1))
      }
    >
      {isTouched && (
        <Rect
          x={left + touchedIndex * slotWidth}
          y={PLOT_TOP}
          width={slotWidth}
          height={PLOT_BOTTOM - PLOT_TOP}
          fill={colors.border}
        />
      )}
      <ChartAxes
        width={width}
        xTicks={barLabels.map((label, index) => ({ label, position: getCenterX(index) }))}
        yTicks={y.ticks}
        xLabel={xLabel}
      />
      {layers.map((layer, layerIndex) => (
        <Path
          key={layerIndex}
          d={layer
            .map(([start, end], index) => `M${getCenterX(index)},${y.scale(start)}V${y.scale(end)}`)
            .join('')}
          stroke={ACCENTS[layer.key.accent][colorScheme]}
          strokeWidth={slotWidth * BAR_WIDTH_RATIO}
        />
      ))}
    </ChartCard>
  );
}
