import { G, Rect } from 'react-native-svg';

import type { BandColor } from '@/lib/electrical/resistorBands';

import { BAND_COLORS } from './bandColors';

const METALLIC_COLORS: readonly BandColor[] = ['Gold', 'Silver'];

type BandRectProps = {
  color: BandColor;
  x: number;
  y: number;
  width: number;
  height: number;
  rx?: number;
  stroke: string;
};

/** An outlined rectangle in a band's color. A highlight tells gold from yellow, and silver from gray. */
export function BandRect({ color, ...rectProps }: BandRectProps) {
  const { x, y, width, height } = rectProps;
  return (
    <G>
      <Rect {...rectProps} fill={BAND_COLORS[color]} />
      {METALLIC_COLORS.includes(color) && (
        <Rect
          x={x + 1}
          y={y + height / 4}
          width={width - 2}
          height={height / 5}
          fill={BAND_COLORS.White}
          fillOpacity={0.65}
        />
      )}
    </G>
  );
}
