import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ACCENTS, RADII } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import { getMarkerPosition } from '@/lib/charts/getMarkerPosition';

import { Legend, type LegendItem } from './Legend';

const MARKER_SIZE = 20;

type BandScaleProps = {
  title: string;
  /** What a screen reader speaks in place of the drawing. */
  summary: string;
  bands: readonly LegendItem[];
  /** The start of each band, then the end of the last one. */
  boundaries: readonly number[];
  value: number;
};

export function BandScale({ title, summary, bands, boundaries, value }: BandScaleProps) {
  const { colors, colorScheme } = useAppTheme();
  const { formatExact } = useNumberFormatter();
  return (
    <Card title={title}>
      <View accessible role="img" aria-label={summary}>
        <View style={[styles.marker, { left: `${100 * getMarkerPosition(value, boundaries)}%` }]}>
          <Icon name="caret-down" size={MARKER_SIZE} color={colors.text} />
        </View>
        <View style={styles.bar}>
          {bands.map(({ label, accent }) => (
            <View
              key={label}
              style={[styles.band, { backgroundColor: ACCENTS[accent][colorScheme] }]}
            />
          ))}
        </View>
        <View style={[styles.ticks, { marginHorizontal: `${50 / bands.length}%` }]}>
          {boundaries.slice(1, -1).map((boundary) => (
            <AppText key={boundary} variant="caption" color="secondaryText" style={styles.tick}>
              {formatExact(boundary)}
            </AppText>
          ))}
        </View>
      </View>
      <Legend items={bands} />
    </Card>
  );
}

const styles = StyleSheet.create({
  marker: { width: MARKER_SIZE, marginLeft: -MARKER_SIZE / 2 },
  bar: { flexDirection: 'row', gap: 2, borderRadius: RADII.pill, overflow: 'hidden' },
  band: { flex: 1, height: 14 },
  ticks: { flexDirection: 'row', marginTop: 6 },
  tick: { flex: 1, textAlign: 'center' },
});
