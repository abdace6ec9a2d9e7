import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { Card } from '@/components/Card';
import { SvgLabel } from '@/components/charts/SvgLabel';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import { formatCompactValue } from '@/lib/electrical/formatElectricalValue';
import type { RlcCircuit } from '@/lib/electrical/rlcCircuit';

/** Each path is horizontal, 48 long and centered on the origin. */
const COMPONENTS = [
  { name: 'resistance', letter: 'R', unit: 'Ω', path: 'M-24 0l4-8 8 16 8-16 8 16 8-16 8 16 4-8' },
  { name: 'inductance', letter: 'L', unit: 'H', path: `M-24 0${'a6 9 0 0 1 12 0'.repeat(4)}` },
  { name: 'capacitance', letter: 'C', unit: 'F', path: 'M-24 0H-4m0-12v24M24 0H4m0-12v24' },
] as const;

/** The wires leave a gap for each component and for the source. */
const LAYOUTS = {
  series: {
    title: 'Series circuit',
    wirePath: 'M18 65V34H52M100 34h28M176 34h28M252 34h24V124H18V93',
    centerXs: [76, 152, 228],
    centerY: 34,
    rotationDegrees: 0,
    letterOffset: { x: 0, y: -19 },
    valueY: 64,
  },
  parallel: {
    title: 'Parallel circuit',
    wirePath: 'M18 65V34H244V55M92 34V55M168 34V55M18 93V124H244V103M92 124V103M168 124V103',
    centerXs: [92, 168, 244],
    centerY: 79,
    rotationDegrees: 90,
    letterOffset: { x: -23, y: 5 },
    valueY: 22,
  },
};

export function CircuitDiagram({ circuit }: { circuit: RlcCircuit }) {
  const { colors } = useAppTheme();
  const formatter = useNumberFormatter();
  const { title, wirePath, centerXs, centerY, rotationDegrees, letterOffset, valueY } =
    LAYOUTS[circuit.topology];
  const valueTexts = COMPONENTS.map(({ name, unit }) =>
    formatCompactValue(circuit[name], unit, formatter),
  );

  return (
    <Card title={title}>
      <View
        accessible
        role="img"
        aria-label={`${title} of ${formatter.formatList(valueTexts)}`}
        style={styles.drawing}
      >
        <Svg width={280} height={128}>
          <G fill="none" stroke={colors.secondaryText} strokeWidth={2} strokeLinejoin="round">
            <Path d={wirePath} />
            <Circle cx={18} cy={79} r={14} />
            <Path d="M10 79q4-9 8 0t8 0" />
          </G>
          {COMPONENTS.map(({ letter, path }, index) => (
            <G key={letter}>
              <Path
                d={path}
                transform={`translate(${centerXs[index]} ${centerY}) rotate(${rotationDegrees})`}
                fill="none"
                stroke={colors.primary}
                strokeWidth={2.5}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
              <SvgLabel
                x={centerXs[index] + letterOffset.x}
                y={centerY + letterOffset.y}
                fontSize={14}
                fill={colors.primary}
              >
                {letter}
              </SvgLabel>
              <SvgLabel x={centerXs[index]} y={valueY} fill={colors.text}>
                {valueTexts[index]}
              </SvgLabel>
            </G>
          ))}
        </Svg>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  drawing: { alignItems: 'center' },
});
