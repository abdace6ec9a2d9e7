import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { ON_GRADIENT, PALETTES, SPACING } from '@/constants/theme';
import { buildMoonPath, type MoonAppearance } from '@/lib/astronomy/moonPath';

const MOON_RADIUS = 42;
const DRAWING_SIZE = 2 * (MOON_RADIUS + 1);
const VIEW_BOX = [-DRAWING_SIZE / 2, -DRAWING_SIZE / 2, DRAWING_SIZE, DRAWING_SIZE].join(' ');

type MoonPhaseViewProps = {
  appearance: MoonAppearance;
  phaseName: string;
  illuminationText: string;
};

/** The Moon beside the name of its phase, for the result panel. */
export function MoonPhaseView({ appearance, phaseName, illuminationText }: MoonPhaseViewProps) {
  return (
    <View style={styles.row}>
      <Svg width={DRAWING_SIZE} height={DRAWING_SIZE} viewBox={VIEW_BOX}>
        <Circle r={MOON_RADIUS} fill={PALETTES.dark.background} stroke={ON_GRADIENT.border} />
        <Path d={buildMoonPath(appearance, MOON_RADIUS)} fill={ON_GRADIENT.text} />
      </Svg>
      <View style={styles.description}>
        <AppText variant="title" color="onGradient">
          {phaseName}
        </AppText>
        <AppText color="onGradient">{illuminationText}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.sm },
  description: { flex: 1 },
});
