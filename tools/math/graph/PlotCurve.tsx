import { memo } from 'react';

import { SeriesPath } from '@/components/charts/SeriesPath';
import { buildCurve } from '@/lib/graph/buildCurve';
import { MAX_ZERO_COUNT } from '@/lib/graph/findZeros';
import { convertToPixels, type Size, type Viewport } from '@/lib/graph/viewport';

import type { Plot } from './useGraph';

type PlotCurveProps = Size & { plot: Plot; viewport: Viewport };

/** The line of a function, with a dot on each listed zero. Tracing does not render it again. */
export const PlotCurve = memo(function PlotCurve({ plot, viewport, ...size }: PlotCurveProps) {
  const { accent, evaluateFloat, samples, zeros } = plot;
  const zeroPoints = zeros
    .filter(({ startX, endX }) => startX === endX)
    .map(({ startX }) => convertToPixels({ x: startX, y: 0 }, viewport, size))
    .filter(({ y }) => y >= 0 && y <= size.height);
  return (
    <>
      <SeriesPath
        accent={accent}
        shape="line"
        points={buildCurve(evaluateFloat, samples, viewport, size)}
      />
      {zeros.length <= MAX_ZERO_COUNT && (
        <SeriesPath accent={accent} shape="dots" points={zeroPoints} />
      )}
    </>
  );
});
