import { View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { Card } from '@/components/Card';
import { LABEL_CHARACTER_WIDTH, SvgLabel } from '@/components/charts/SvgLabel';
import { RADII } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import { formatDrawingLabel, summarizeDrawing } from '@/lib/geometry/describeFigure';
import { layoutDrawing } from '@/lib/geometry/drawing/layoutDrawing';
import type { Figure } from '@/lib/geometry/solveShape';

import { StrokePath } from './StrokePath';

/** From the middle of a label to its baseline. */
const BASELINE_OFFSET = 4;

function FigureDrawing({ figure, width }: { figure: Figure; width: number }) {
  const { colors } = useAppTheme();
  const formatter = useNumberFormatter();
  const formatLabel = (symbol: string) => formatDrawingLabel(figure, symbol, formatter);
  const { height, strokes, labels } = layoutDrawing(
    figure.drawing,
    width,
    (symbol) => formatLabel(symbol).length * LABEL_CHARACTER_WIDTH,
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

type ShapeDiagramProps = { name: string; figure: Figure; isNameVisible?: boolean };

export function ShapeDiagram({ name, figure, isNameVisible = false }: ShapeDiagramProps) {
  const formatter = useNumberFormatter();
  const { width, onLayout } = useLayoutSize();
  return (
    <Card title={isNameVisible ? name : undefined}>
      <View
        accessible
        role="img"
        aria-label={`${name}: ${summarizeDrawing(figure, formatter)}`}
        onLayout={onLayout}
      >
        {width > 0 && <FigureDrawing figure={figure} width={width} />}
      </View>
    </Card>
  );
}
