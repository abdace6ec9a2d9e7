import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Legend } from '@/components/charts/Legend';
import { IconButton } from '@/components/IconButton';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import { formatFunctionValue } from '@/lib/graph/formatGraphText';
import { getBounds, zoomViewport, type Viewport } from '@/lib/graph/viewport';

import { GraphCanvas } from './GraphCanvas';
import type { Plot } from './useGraph';

const ZOOM_FACTOR = 2;

type GraphCardProps = {
  plots: Plot[];
  viewport: Viewport;
  onViewportChange: (viewport: Viewport) => void;
  onViewportReset: () => void;
};

/** The graph above its zoom buttons and its legend, which also shows the traced values. */
export function GraphCard({ plots, viewport, onViewportChange, onViewportReset }: GraphCardProps) {
  const styles = useStyles();
  const formatter = useNumberFormatter();
  const [touchedX, setTouchedX] = useState<number | null>(null);
  const { minX, maxX } = getBounds(viewport);
  const traceX = touchedX !== null && touchedX >= minX && touchedX <= maxX ? touchedX : null;

  const legendItems = plots.map(({ label, accent, evaluateDecimal }) => ({
    accent,
    label:
      traceX === null
        ? label
        : `${label} = ${formatFunctionValue(evaluateDecimal(traceX), formatter)}`,
  }));
  const zoomView = (scale: number) => onViewportChange(zoomViewport(viewport, scale));

  return (
    <Card style={styles.card}>
      <GraphCanvas
        plots={plots}
        viewport={viewport}
        traceX={traceX}
        onViewportChange={onViewportChange}
        onTrace={setTouchedX}
      />
      <View style={styles.toolbar}>
        <View testID="graph-readout" style={styles.readout}>
          <AppText variant="caption" color={traceX === null ? 'secondaryText' : 'text'}>
            {traceX === null ? 'Tap to read a value' : `x = ${formatter.formatExact(traceX)}`}
          </AppText>
          <Legend items={legendItems} />
        </View>
        <IconButton
          icon="remove-outline"
          label="Zoom out"
          onPress={() => zoomView(1 / ZOOM_FACTOR)}
        />
        <IconButton icon="add-outline" label="Zoom in" onPress={() => zoomView(ZOOM_FACTOR)} />
        <IconButton icon="locate-outline" label="Reset view" onPress={onViewportReset} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  toolbar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border },
  readout: {
    flex: 1,
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: 6,
    paddingLeft: SPACING.md,
  },
}));
