import { area, line } from 'd3-shape';
import { G, Path } from 'react-native-svg';

import { ACCENTS } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import type { Point } from '@/lib/charts/createAxis';

import type { LegendItem } from './Legend';

const DOT_DIAMETER = 8;

export type Series = LegendItem & {
  /** A point whose `y` is not finite breaks the line. */
  points: readonly Point[];
  shape: 'line' | 'area' | 'dots';
};

const getX = ({ x }: Point) => x;
const getY = ({ y }: Point) => y;
const isFinitePoint = ({ x, y }: Point) => Number.isFinite(x) && Number.isFinite(y);

type SeriesPathProps = Omit<Series, 'label'> & { baselineY?: number };

/** Draws a series whose points are in pixels. An area is filled down, or up, to `baselineY`. */
export function SeriesPath({ points, shape, accent, baselineY = 0 }: SeriesPathProps) {
  const color = ACCENTS[accent][useAppTheme().colorScheme];

  if (shape === 'dots') {
    // One path of round line caps, because thousands of circles would be thousands of native views.
    const dots = new Set(
      points.filter(isFinitePoint).map(({ x, y }) => `M${Math.round(x)},${Math.round(y)}h0.01`),
    );
    return (
      <Path
        d={[...dots].join('')}
        stroke={color}
        strokeWidth={DOT_DIAMETER}
        strokeLinecap="round"
      />
    );
  }

  return (
    <G>
      {shape === 'area' && (
        <Path
          d={area(getX, baselineY, getY).defined(isFinitePoint)(points) ?? ''}
          fill={color}
          fillOpacity={0.2}
        />
      )}
      <Path
        d={line(getX, getY).defined(isFinitePoint)(points) ?? ''}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </G>
  );
}
