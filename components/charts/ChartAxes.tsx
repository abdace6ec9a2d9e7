import { G, Line } from 'react-native-svg';

import { useAppTheme } from '@/hooks/useAppTheme';
import type { Tick } from '@/lib/charts/createAxis';
import { clampNumber } from '@/lib/number/clampNumber';

import { LABEL_CHARACTER_WIDTH, SvgLabel } from './SvgLabel';

export const CHART_HEIGHT = 220;
export const PLOT_TOP = 10;
export const PLOT_BOTTOM = CHART_HEIGHT - 38;

const LABEL_GAP = 8;

function getLabelWidth({ label }: Tick): number {
  return label.length * LABEL_CHARACTER_WIDTH;
}

/** Returns the left edge of a plot that leaves room for the labels of `yTicks`. */
export function getPlotLeft(yTicks: readonly Tick[]): number {
  return Math.max(0, ...yTicks.map(getLabelWidth)) + LABEL_GAP;
}

/** Keeps every n-th of evenly spaced ticks, so that their labels do not overlap. */
function thinTicks(ticks: readonly Tick[]): readonly Tick[] {
  if (ticks.length < 2) return ticks;
  const spacing = ticks[1].position - ticks[0].position;
  const step = Math.ceil((Math.max(...ticks.map(getLabelWidth)) + LABEL_GAP) / spacing);
  return ticks.filter((_, index) => index % step === 0);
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
      {thinTicks(xTicks).map((tick, index) => {
        const margin = getLabelWidth(tick) / 2;
        return (
          <G key={index}>
            <Line
              x1={tick.position}
              x2={tick.position}
              y1={PLOT_BOTTOM}
              y2={PLOT_BOTTOM + 4}
              stroke={colors.secondaryText}
            />
            <SvgLabel x={clampNumber(tick.position, margin, width - margin)} y={PLOT_BOTTOM + 17}>
              {tick.label}
            </SvgLabel>
          </G>
        );
      })}
      <SvgLabel x={(left + width) / 2} y={CHART_HEIGHT - 4}>
        {xLabel}
      </SvgLabel>
    </G>
  );
}
