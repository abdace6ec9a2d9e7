import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import { formatViewport } from '@/lib/graph/formatGraphText';
import { DEFAULT_VIEWPORT, getTraceX, panViewport, type Viewport } from '@/lib/graph/viewport';
import { clampNumber } from '@/lib/number/clampNumber';

import { GraphGrid } from './GraphGrid';
import { GraphLayer } from './GraphLayer';
import { PlotCurve } from './PlotCurve';
import { TraceMarkers } from './TraceMarkers';
import type { Plot } from './useGraph';
import { useGraphGesture } from './useGraphGesture';

const PAN_STEP_PIXELS = 100;
const PAN_ACTIONS = [
  { name: 'panLeft', label: 'Move view left', offset: { x: PAN_STEP_PIXELS, y: 0 } },
  { name: 'panRight', label: 'Move view right', offset: { x: -PAN_STEP_PIXELS, y: 0 } },
  { name: 'panUp', label: 'Move view up', offset: { x: 0, y: PAN_STEP_PIXELS } },
  { name: 'panDown', label: 'Move view down', offset: { x: 0, y: -PAN_STEP_PIXELS } },
];

type GraphCanvasProps = {
  plots: Plot[];
  viewport: Viewport;
  traceX: number | null;
  onViewportChange: (viewport: Viewport) => void;
  onTrace: (x: number) => void;
};

export function GraphCanvas({
  plots,
  viewport,
  traceX,
  onViewportChange,
  onTrace,
}: GraphCanvasProps) {
  const formatter = useNumberFormatter();
  const { width, height, onLayout } = useLayoutSize();
  const size = { width, height };
  const { gesture, liveViewport } = useGraphGesture({
    viewport,
    size,
    onViewportChange,
    onTrace: (pixelX) => onTrace(getTraceX(viewport, clampNumber(pixelX / width, 0, 1))),
  });

  function runPanAction({ nativeEvent }: AccessibilityActionEvent) {
    const action = PAN_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (action) onViewportChange(panViewport(viewport, action.offset, size));
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={`Graph with ${formatViewport(viewport, formatter)}`}
        accessibilityActions={PAN_ACTIONS.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={runPanAction}
        onLayout={onLayout}
        style={styles.canvas}
      >
        {width > 0 && (
          // The key replaces the drawing and its transform in the same frame.
          <GraphLayer
            key={JSON.stringify(viewport)}
            viewport={viewport}
            liveViewport={liveViewport}
            size={size}
          >
            <GraphGrid viewport={viewport} size={size} />
            {plots.map((plot) => (
              <PlotCurve key={plot.label} plot={plot} viewport={viewport} {...size} />
            ))}
            {traceX !== null && (
              <TraceMarkers plots={plots} x={traceX} viewport={viewport} size={size} />
            )}
          </GraphLayer>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: {
    width: '100%',
    aspectRatio: DEFAULT_VIEWPORT.spanX / DEFAULT_VIEWPORT.spanY,
    overflow: 'hidden',
  },
});
