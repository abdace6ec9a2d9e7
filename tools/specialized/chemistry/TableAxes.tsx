import { Animated, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { DETACHED_SERIES, GROUP_COUNT, PERIOD_COUNT } from '@/lib/chemistry/tablePosition';
import { createRange } from '@/lib/createRange';

import { useTableLayout } from './useTableLayout';

const ROW_PERIODS = [
  ...createRange(PERIOD_COUNT, 1),
  ...DETACHED_SERIES.map(({ period }) => period),
];

type AxisLabelProps = { axisName: string; number: number; frame: ViewStyle };

function AxisLabel({ axisName, number, frame }: AxisLabelProps) {
  return (
    <View style={[styles.label, frame]}>
      <AppText variant="label" color="secondaryText" aria-label={`${axisName} ${number}`}>
        {number}
      </AppText>
    </View>
  );
}

/** The group numbers. They stay above the table and follow its horizontal offset, `scrollX`. */
export function GroupAxis({ scrollX }: { scrollX: Animated.Value }) {
  const { getCellFrame, gridSize, axisSize } = useTableLayout();
  const transform = [{ translateX: Animated.multiply(scrollX, -1) }];
  return (
    <View testID="scrolling-header" style={[styles.groupAxis, { marginLeft: axisSize }]}>
      <Animated.View style={{ width: gridSize.width, height: axisSize, transform }}>
        {createRange(GROUP_COUNT).map((columnIndex) => (
          <AxisLabel
            key={columnIndex}
            axisName="Group"
            number={columnIndex + 1}
            frame={{ ...getCellFrame({ rowIndex: 0, columnIndex }), height: axisSize }}
          />
        ))}
      </Animated.View>
    </View>
  );
}

export function PeriodAxis() {
  const { getCellFrame, axisSize } = useTableLayout();
  return (
    <View style={{ width: axisSize }}>
      {ROW_PERIODS.map((period, rowIndex) => (
        <AxisLabel
          key={rowIndex}
          axisName="Period"
          number={period}
          frame={{ ...getCellFrame({ rowIndex, columnIndex: 0 }), width: axisSize }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  groupAxis: { overflow: 'hidden' },
  label: { alignItems: 'center', justifyContent: 'center' },
});
