import Svg from 'react-native-svg';

import { RADII } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import type { BandColor } from '@/lib/electrical/resistorBands';

import { BandRect } from './BandRect';

const SIZE = 26;

export function Swatch({ color }: { color: BandColor }) {
  const { colors } = useAppTheme();
  return (
    <Svg width={SIZE} height={SIZE}>
      <BandRect
        color={color}
        x={1}
        y={1}
        width={SIZE - 2}
        height={SIZE - 2}
        rx={RADII.sm}
        stroke={colors.secondaryText}
      />
    </Svg>
  );
}
