import { Circle, G, Path } from 'react-native-svg';

import { useAppTheme } from '@/hooks/useAppTheme';
import type { Point, Stroke } from '@/lib/geometry/drawing/primitives';

const FACE_OPACITY = 0.16;
const ENDPOINT_RADIUS = 2.5;

function formatPath(points: Point[]): string {
  return `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

export function StrokePath({ stroke: { style, points, hole } }: { stroke: Stroke }) {
  const { colors } = useAppTheme();
  const path = formatPath(points);
  const edgeProps = {
    d: path,
    fill: 'none',
    stroke: colors.primary,
    strokeWidth: 2,
    strokeLinejoin: 'round',
  } as const;

  switch (style) {
    case 'edge':
      return <Path {...edgeProps} />;
    case 'hidden':
      return <Path {...edgeProps} strokeWidth={1.25} strokeDasharray="5 4" />;
    case 'face':
      return (
        <Path
          {...edgeProps}
          d={hole ? `${path}Z${formatPath(hole)}Z` : `${path}Z`}
          fill={colors.primary}
          fillOpacity={FACE_OPACITY}
          fillRule="evenodd"
        />
      );
    case 'dimension':
      return (
        <G>
          <Path {...edgeProps} stroke={colors.secondaryText} strokeWidth={1.25} />
          {points.map(([x, y], index) => (
            <Circle key={index} cx={x} cy={y} r={ENDPOINT_RADIUS} fill={colors.secondaryText} />
          ))}
        </G>
      );
  }
}
