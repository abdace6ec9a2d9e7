import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';

import { Card } from '@/components/Card';
import { Legend, type LegendItem } from '@/components/charts/Legend';
import { SvgLabel } from '@/components/charts/SvgLabel';
import { ACCENTS } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import { createComplex, type Complex } from '@/lib/complex/complex';
import { findAxisLimit } from '@/lib/complex/findAxisLimit';
import { formatComplex } from '@/lib/complex/formatComplex';
import type { Decimal } from '@/lib/number/decimal';

const SIZE = 280;
const CENTER = SIZE / 2;
/** The distance from the origin to the axis limit, on both axes. */
const AXIS_LENGTH = 120;
const GRID_POSITIONS = [-1, -0.5, 0, 0.5, 1].map((share) => CENTER + share * AXIS_LENGTH);

const OPERAND_LEGEND_ITEMS: readonly LegendItem[] = [
  { label: 'z', accent: 'blue' },
  { label: 'w', accent: 'green' },
];

type PointGroup = LegendItem & { values: readonly Complex[] };

function ArgandAxes({ axisLimit }: { axisLimit: Decimal }) {
  const { colors } = useAppTheme();
  const formatter = useNumberFormatter();
  const start = CENTER - AXIS_LENGTH;
  const end = CENTER + AXIS_LENGTH;
  return (
    <G>
      {GRID_POSITIONS.map((position) => (
        <G key={position} stroke={position === CENTER ? colors.secondaryText : colors.border}>
          <Line x1={start} x2={end} y1={position} y2={position} />
          <Line x1={position} x2={position} y1={start} y2={end} />
        </G>
      ))}
      <SvgLabel x={SIZE} y={CENTER - 8} textAnchor="end">
        Re
      </SvgLabel>
      <SvgLabel x={end + 4} y={CENTER + 18} textAnchor="end">
        {formatter.formatNumber(axisLimit)}
      </SvgLabel>
      <SvgLabel x={CENTER - 6} y={start - 8} textAnchor="end">
        Im
      </SvgLabel>
      <SvgLabel x={CENTER + 2} y={start - 8} textAnchor="start">
        {formatComplex(createComplex(0, axisLimit), formatter)}
      </SvgLabel>
    </G>
  );
}

function ArgandPoints({ values, accent, axisLimit }: PointGroup & { axisLimit: Decimal }) {
  const color = ACCENTS[accent][useAppTheme().colorScheme];
  const scalePart = (part: Decimal) => part.dividedBy(axisLimit).toNumber() * AXIS_LENGTH;
  return values.map(({ real, imaginary }, index) => {
    const x = CENTER + scalePart(real);
    const y = CENTER - scalePart(imaginary);
    return (
      <G key={index}>
        <Line x1={CENTER} y1={CENTER} x2={x} y2={y} stroke={color} strokeWidth={2} />
        <Circle cx={x} cy={y} r={5} fill={color} />
      </G>
    );
  });
}

type ArgandDiagramProps = {
  /** z, then w. */
  operands: readonly Complex[];
  resultLabel: string;
  results: readonly Complex[];
};

export function ArgandDiagram({ operands, resultLabel, results }: ArgandDiagramProps) {
  const formatter = useNumberFormatter();
  const axisLimit = findAxisLimit([...operands, ...results]);
  const groups: PointGroup[] = [
    ...operands.map((operand, index) => ({ ...OPERAND_LEGEND_ITEMS[index], values: [operand] })),
    { label: resultLabel, accent: 'orange', values: results },
  ];
  const descriptions = groups.map(
    ({ label, values }) =>
      `${label} at ${formatter.formatList(values.map((value) => formatComplex(value, formatter)))}`,
  );

  return (
    <Card title="Argand diagram">
      <View
        accessible
        role="img"
        aria-label={['Complex plane', ...descriptions].join('. ')}
        style={styles.drawing}
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${SIZE} ${SIZE}`}>
          <ArgandAxes axisLimit={axisLimit} />
          {groups.map((group) => (
            <ArgandPoints key={group.label} {...group} axisLimit={axisLimit} />
          ))}
        </Svg>
      </View>
      <Legend items={groups} />
    </Card>
  );
}

const styles = StyleSheet.create({
  drawing: { height: SIZE },
});
