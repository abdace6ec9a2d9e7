import { View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { Card } from '@/components/Card';
import { getLabelWidth, SvgLabel } from '@/components/charts/SvgLabel';
import { RADII } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import { formatDrawingLabel, summarizeDrawing } from '@/lib/geometry/describeFigure';
import { drawExample } from '@/lib/geometry/drawExample';
import { layoutDrawing } from '@/lib/geometry/drawing/layoutDrawing';
import type { Drawing } from '@/lib/geometry/drawing/primitives';
import type { Shape } from '@/lib/geometry/shape';
import type { Figure } from '@/lib/geometry/solveShape';

import { StrokePath } from './StrokePath';

/** From the middle of a label to its baseline. */
const BASELINE_OFFSET = 4;

type DrawingProps = { drawing: Drawing; formatLabel: (symbol: string) => string };

function DrawingSvg({ drawing, formatLabel, width }: DrawingProps & { width: number }) {
  const { colors } = useAppTheme();
  const { height, strokes, labels } = layoutDrawing(drawing, width, (symbol) =>
    getLabelWidth(formatLabel(symbol)),
  );

  return (
    <Svg width={width} height={height}>
      {strokes.map((stroke, index) => (
        <StrokePath key={index} stroke={stroke} />
      ))}
      {labels.map(({ symbol, ...box }, index) => (
        <G key={index}>
          <Rect {...box} rx={RADII.sm} fill={colors.card} />
          <SvgLabel
            x={box.x + box.width / 2}
            y={box.y + box.height / 2 + BASELINE_OFFSET}
            fill={colors.text}
          >
            {formatLabel(symbol)}
          </SvgLabel>
        </G>
      ))}
    </Svg>
  );
}

function DrawingCard({
  title,
  summary,
  ...drawingProps
}: DrawingProps & { title?: string; summary: string }) {
  const { width, onLayout } = useLayoutSize();
  return (
    <Card title={title}>
      <View accessible role="img" aria-label={summary} onLayout={onLayout}>
        {width > 0 && <DrawingSvg {...drawingProps} width={width} />}
      </View>
    </Card>
  );
}

type ShapeDiagramProps = { name: string; figure: Figure; isNameVisible?: boolean };

export function ShapeDiagram({ name, figure, isNameVisible = false }: ShapeDiagramProps) {
  const formatter = useNumberFormatter();
  return (
    <DrawingCard
      title={isNameVisible ? name : undefined}
      summary={`${name}: ${summarizeDrawing(figure, formatter)}`}
      drawing={figure.drawing}
      formatLabel={(symbol) => formatDrawingLabel(figure, symbol, formatter)}
    />
  );
}

/** The figure of the initial inputs, with the names of its dimensions instead of their values. */
export function ExampleDiagram({ shape }: { shape: Shape }) {
  const { drawing, labelsBySymbol } = drawExample(shape);
  return (
    <DrawingCard
      summary={`${shape.name} with the names of its dimensions`}
      drawing={drawing}
      formatLabel={(symbol) => labelsBySymbol[symbol]}
    />
  );
}
