import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';

import { CHART_HEIGHT } from './ChartAxes';
import { Legend, type LegendItem } from './Legend';

/** A drag must move this far sideways to read the chart; a vertical one scrolls the screen. */
const DRAG_THRESHOLD = 8;

export type ChartProps = {
  title: string;
  /** What a screen reader speaks in place of the drawing. */
  summary: string;
};

type ChartCardProps = ChartProps &
  Pick<ViewProps, 'onLayout'> & {
    width: number;
    legendItems: readonly LegendItem[];
    readout: string | undefined;
    onTouch: (x: number) => void;
    /** SVG elements. */
    children: ReactNode;
  };

/** The frame of a chart with axes: title, touchable drawing, readout and legend. */
export function ChartCard({
  title,
  summary,
  width,
  legendItems,
  readout,
  onLayout,
  onTouch,
  children,
}: ChartCardProps) {
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(({ x }) => onTouch(x)),
    Gesture.Tap()
      .withTestId('chart-tap')
      .runOnJS(true)
      .onStart(({ x }) => onTouch(x)),
  );
  return (
    <Card title={title}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View accessible role="img" aria-label={summary} onLayout={onLayout} style={styles.drawing}>
          {width > 0 && (
            <Svg width={width} height={CHART_HEIGHT}>
              {children}
            </Svg>
          )}
        </View>
      </GestureDetector>
      <Legend items={legendItems} />
      <AppText
        testID="chart-readout"
        variant={readout ? 'strong' : 'body'}
        color={readout ? 'text' : 'secondaryText'}
      >
        {readout ?? 'Touch the chart to read a value'}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  drawing: { height: CHART_HEIGHT, overflow: 'hidden' },
});
