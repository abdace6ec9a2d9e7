import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';

import { SvgLabel } from '@/components/charts/SvgLabel';
import { ON_GRADIENT, SPACING } from '@/constants/theme';
import type { BandColor } from '@/lib/electrical/resistorBands';

import { BAND_COLORS } from './bandColors';
import { BandRect } from './BandRect';

const WIDTH = 280;
const HEIGHT = 96;
const BODY = { x: 30, y: 22, width: 220, height: 52, rx: 20 };
const BODY_COLOR = '#EFDDBD';
const BAND_WIDTH = 16;

/** Names alternate between these baselines, above and below the body, so that they never overlap. */
const LABEL_YS = [14, 91];

/** By band count. The wider gap precedes the tolerance band. */
const BAND_CENTERS: Record<number, number[]> = {
  4: [68, 108, 148, 212],
  5: [64, 96, 128, 160, 216],
  6: [60, 88, 116, 144, 192, 220],
};

/** A resistor with named bands, for the result panel. */
export function ResistorDrawing({ colors }: { colors: readonly BandColor[] }) {
  return (
    <View style={styles.drawing}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Line
          x1={3}
          x2={WIDTH - 3}
          y1={HEIGHT / 2}
          y2={HEIGHT / 2}
          stroke={BAND_COLORS.Silver}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Rect {...BODY} fill={BODY_COLOR} stroke={BODY_COLOR} strokeWidth={4} />
        {BAND_CENTERS[colors.length].map((centerX, index) => (
          <G key={centerX}>
            <BandRect
              color={colors[index]}
              x={centerX - BAND_WIDTH / 2}
              y={BODY.y}
              width={BAND_WIDTH}
              height={BODY.height}
              stroke={BAND_COLORS.Gray}
            />
            <SvgLabel x={centerX} y={LABEL_YS[index % 2]} fontSize={14} fill={ON_GRADIENT.text}>
              {colors[index]}
            </SvgLabel>
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { alignItems: 'center', paddingTop: SPACING.sm },
});
