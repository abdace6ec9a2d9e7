import { arc, pie } from 'd3-shape';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Touchable } from '@/components/Touchable';
import { ACCENTS, FONTS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import { sumDecimals, type Decimal } from '@/lib/number/decimal';

import { Legend, type LegendItem } from './Legend';
import { SvgLabel } from './SvgLabel';

const RADIUS = 64;
const INNER_RADIUS = 40;
const UNSELECTED_RADIUS = 58;
const FULL_TURN = 2 * Math.PI;

type Slice = LegendItem & { value: Decimal; valueText: string };

/** The parts of a total. Touching a slice or its legend row shows its share in the center. */
export function DonutChart({
  title,
  slices: allSlices,
}: {
  title: string;
  slices: readonly Slice[];
}) {
  const { colorScheme } = useAppTheme();
  const { formatFixed } = useNumberFormatter();
  const [selectedLabel, setSelectedLabel] = useState<string>();

  const slices = allSlices.filter(({ value }) => value.greaterThan(0));
  if (slices.length === 0) return null;

  const total = sumDecimals(slices.map(({ value }) => value));
  const getPercent = ({ value }: Slice) => value.dividedBy(total).times(100);
  const formatShare = (slice: Slice) => `${formatFixed(getPercent(slice), 1)}%`;
  const selectedSlice = slices.find(({ label }) => label === selectedLabel) ?? slices[0];
  const arcs = pie<Slice>()
    .sort(null)
    .padAngle(0.02)
    .value((slice) => getPercent(slice).toNumber())(slices);
  const summary = slices.map((slice) => `${slice.label} ${formatShare(slice)}`).join(', ');

  const tapGesture = Gesture.Tap()
    .withTestId('donut-tap')
    .runOnJS(true)
    .onStart(({ x, y }) => {
      const angleFromTop = (Math.atan2(x - RADIUS, RADIUS - y) + FULL_TURN) % FULL_TURN;
      setSelectedLabel(arcs.find(({ endAngle }) => angleFromTop <= endAngle)?.data.label);
    });

  return (
    <Card title={title}>
      <View style={styles.row}>
        <GestureDetector gesture={tapGesture} touchAction="pan-y">
          <View accessible role="img" aria-label={summary}>
            <Svg
              width={2 * RADIUS}
              height={2 * RADIUS}
              viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}
            >
              {arcs.map(({ data: slice, ...angles }) => {
                const outerRadius = slice === selectedSlice ? RADIUS : UNSELECTED_RADIUS;
                const path = arc()({ ...angles, innerRadius: INNER_RADIUS, outerRadius }) ?? '';
                return (
                  <Path key={slice.label} d={path} fill={ACCENTS[slice.accent][colorScheme]} />
                );
              })}
              <SvgLabel
                y={6}
                fontSize={18}
                fontFamily={FONTS.bold}
                fill={ACCENTS[selectedSlice.accent][colorScheme]}
              >
                {formatShare(selectedSlice)}
              </SvgLabel>
            </Svg>
          </View>
        </GestureDetector>
        <View style={styles.legend}>
          {slices.map((slice) => (
            <Touchable
              key={slice.label}
              label={`${slice.label}, ${slice.valueText}`}
              aria-selected={slice === selectedSlice}
              onPress={() => setSelectedLabel(slice.label)}
              style={styles.legendRow}
            >
              <Legend items={[slice]} />
              <AppText variant="strong" style={styles.value}>
                {slice.valueText}
              </AppText>
            </Touchable>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
  },
  legend: { flexGrow: 1, flexShrink: 1 },
  legendRow: { justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE },
  value: { paddingLeft: SPACING.lg },
});
