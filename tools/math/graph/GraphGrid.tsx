import { G, Line } from 'react-native-svg';

import { getPlotLeft } from '@/components/charts/ChartAxes';
import { getLabelWidth, SvgLabel } from '@/components/charts/SvgLabel';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import { createAxis, type Tick } from '@/lib/charts/createAxis';
import { getBounds, type Size, type Viewport } from '@/lib/graph/viewport';
import { clampNumber } from '@/lib/number/clampNumber';

const LABEL_HEIGHT = 14;
const LABEL_GAP = 4;

/** Grid lines and axes. The labels follow their axis, and stay at the edge when it is out of view. */
export function GraphGrid({ viewport, size }: { viewport: Viewport; size: Size }) {
  const { colors } = useAppTheme();
  const formatter = useNumberFormatter();
  const { width, height } = size;
  const { minX, maxX, minY, maxY } = getBounds(viewport);
  const xAxis = createAxis([minX, maxX], { range: [0, width] }, formatter);
  const yAxis = createAxis([minY, maxY], { range: [height, 0] }, formatter);

  const labelRight = clampNumber(xAxis.scale(0), getPlotLeft(yAxis.ticks), width) - LABEL_GAP;
  const labelBaseline = clampNumber(
    yAxis.scale(0) + LABEL_HEIGHT,
    LABEL_HEIGHT,
    height - LABEL_GAP,
  );

  const getLineColor = ({ label }: Tick) => (label === '0' ? colors.secondaryText : colors.border);
  const hasLabel = ({ label, position }: Tick, margin: number, axisLength: number) =>
    label !== '0' && position >= margin && position <= axisLength - margin;

  return (
    <G>
      {xAxis.ticks.map((tick) => (
        <G key={tick.position}>
          <Line x1={tick.position} x2={tick.position} y2={height} stroke={getLineColor(tick)} />
          {hasLabel(tick, getLabelWidth(tick.label) / 2, width) && (
            <SvgLabel x={tick.position} y={labelBaseline}>
              {tick.label}
            </SvgLabel>
          )}
        </G>
      ))}
      {yAxis.ticks.map((tick) => (
        <G key={tick.position}>
          <Line x2={width} y1={tick.position} y2={tick.position} stroke={getLineColor(tick)} />
          {hasLabel(tick, LABEL_HEIGHT / 2, height) && (
            <SvgLabel x={labelRight} y={tick.position + LABEL_GAP} textAnchor="end">
              {tick.label}
            </SvgLabel>
          )}
        </G>
      ))}
    </G>
  );
}
