import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ACCENTS, RADII, SPACING } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { AccentName } from '@/lib/catalog/tool';
import type { HeartRateZone } from '@/lib/health/heartRate';

const ZONE_ACCENTS: AccentName[] = ['blue', 'cyan', 'green', 'amber', 'rose'];
const BADGE_SIZE = 36;

export function ZoneList({ zones }: { zones: readonly HeartRateZone[] }) {
  const { colorScheme } = useAppTheme();
  const { formatInteger } = useNumberFormatter();
  const { hasLargeFont } = useWindowLayout();
  const formatRange = (min: number, max: number) => `${formatInteger(min)}–${formatInteger(max)}`;

  return (
    <Card title="Training zones">
      {zones.map((zone, index) => {
        const intensityText = `${formatRange(zone.minPercent, zone.maxPercent)}%`;
        const bpmText = `${formatRange(zone.minBpm, zone.maxBpm)} bpm`;
        const backgroundColor = ACCENTS[ZONE_ACCENTS[index]][colorScheme];
        return (
          <View
            key={zone.name}
            accessible
            aria-label={`Zone ${index + 1}, ${zone.name}, ${intensityText}: ${bpmText}`}
            style={styles.row}
          >
            <View style={[styles.badge, { backgroundColor }]}>
              <AppText variant="value" color="onPrimary">
                {index + 1}
              </AppText>
            </View>
            <View style={[styles.texts, !hasLargeFont && styles.textRow]}>
              <View>
                <AppText variant="strong">{zone.name}</AppText>
                <AppText variant="caption" color="secondaryText">
                  {intensityText}
                </AppText>
              </View>
              <AppText variant="value">{bpmText}</AppText>
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.md },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: BADGE_SIZE,
    minHeight: BADGE_SIZE,
    borderRadius: RADII.md,
  },
  texts: { flex: 1 },
  textRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
