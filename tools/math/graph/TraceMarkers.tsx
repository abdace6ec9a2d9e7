import { Circle, G, Line } from 'react-native-svg';

import { ACCENTS } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { convertToPixels, type Size, type Viewport } from '@/lib/graph/viewport';

import type { Plot } from './useGraph';

const MARKER_RADIUS = 5;

type TraceMarkersProps = { plots: Plot[]; x: number; viewport: Viewport; size: Size };

/** A vertical line at `x`, with a ring where each curve meets it in view. */
export function TraceMarkers({ plots, x, viewport, size }: TraceMarkersProps) {
  const { colors, colorScheme } = useAppTheme();
  const pixelX = convertToPixels({ x, y: 0 }, viewport, size).x;
  const markers = plots
    .map(({ accent, evaluateFloat }) => ({
      accent,
      pixelY: convertToPixels({ x, y: evaluateFloat(x) }, viewport, size).y,
    }))
    .filter(({ pixelY }) => pixelY >= 0 && pixelY <= size.height);
  return (
    <G>
      <Line x1={pixelX} x2={pixelX} y2={size.height} stroke={colors.text} strokeDasharray="3 3" />
      {markers.map(({ accent, pixelY }) => (
        <Circle
          key={accent}
          cx={pixelX}
          cy={pixelY}
          r={MARKER_RADIUS}
          fill={colors.card}
          stroke={ACCENTS[accent][colorScheme]}
          strokeWidth={2}
        />
      ))}
    </G>
  );
}
