import { G, Line } from 'react-native-svg';

import { useAppTheme } from '@/hooks/useAppTheme';
import type { Tick } from '@/lib/charts/createAxis';
import { clampNumber } from '@/lib/number/clampNumber';

import { getLabelWidth, SvgLabel } from './SvgLabel';

export const CHART_HEIGHT = 220;
export const PLOT_TOP = 10;
export const PLOT_BOTTOM = CHART_HEIGHT - 38;

const LABEL_GAP = 8;

function getMaxLabelWidth(ticks: readonly Tick[]): number {
  return Math.max(0, ...ticks.map(({ label }) => getLabelWidth(label)));
}

/** Returns the left edge of a plot that leaves room for the labels of `yTicks`. */
export function getPlotLeft(yTicks: readonly Tick[]): number {
  return getMaxLabelWidth(yTicks) + LABEL_GAP;
}

/** Returns the center of a tick's label, which stays inside a chart `width` wide. */
function getLabelX({ label, position }: Tick, width: number): number {
  const margin = getLabelWidth(label) / 2;
  return clampNumber(position, margin, width - margin);
}

/** Keeps every n-th of evenly spaced ticks, so that their labels do not overlap. */
function thinTicks(ticks: readonly Tick[], width: number): readonly Tick[] {
  if (ticks.length < 2) return ticks;
  const minDistance = getMaxLabelWidth(ticks) + LABEL_GAP;
  const step = Math.ceil(minDistance / (ticks[1].position - ticks[0].position));
  const spacedTicks = ticks.filter((_, index) => index % step === 0);
  // A label at an edge moves inward, toward its neighbor.
  return spacedTicks.filter(
    (tick, index) =>
      index === 0 ||
      getLabelX(tick, width) - getLabelX(spacedTicks[index - 1], width) >=
        (getLabelWidth(tick.label) + getLabelWidth(spacedTicks[index - 1].label)) / 2,
  );
}

type ChartAxesProps = {
  width: number;
  xTicks: readonly Tick[];
  yTicks: readonly Tick[];
  xLabel?: string;
};

export function ChartAxes({ width, xTicks, yTicks, xLabel }: ChartAxesProps) {
  const { colors } = useAppTheme();
  const left = getPlotLeft(yTicks);
  return (
    <G>
      {yTicks.map(({ position, label }, index) => (
        <G key={index}>
          <Line
            x1={left}
            x2={width}
            y1={position}
            y2={position}
            stroke={label === '0' ? colors.secondaryText : colors.border}
          />
          <SvgLabel x={left - LABEL_GAP / 2} y={position + 4} textAnchor="end">
            {label}
          </SvgLabel>
        </G>
      ))}
      {thinTicks(xTicks, width).map((tick, index) => (
        <G key={index}>
          <Line
            x1={tick.position}
            x2={tick.position}
            y1={PLOT_BOTTOM}
            y2={PLOT_BOTTOM + 4}
            stroke={colors.secondaryText}
          />
          <SvgLabel x={getLabelX(tick, width)} y={PLOT_BOTTOM + 17}>
            {tick.label}
          </SvgLabel>
        </G>
      ))}
      <SvgLabel x={(left + width) / 2} y={CHART_HEIGHT - 4}>
        {xLabel}
      </SvgLabel>
    </G>
  );
}
