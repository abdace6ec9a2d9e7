import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { formatDate } from '@/components/date/deviceDateFormat';
import { formatTime } from '@/components/date/deviceTimeFormat';
import { ON_GRADIENT, RADII, SPACING } from '@/constants/theme';
import { formatDayChange, type TargetTime } from '@/lib/datetime/zones/convertTime';
import { formatUtcOffset } from '@/lib/datetime/zones/zonedTime';

/** The time, offset and date of each city, drawn on the result panel's gradient. */
export function TargetTimeList({ targets }: { targets: readonly TargetTime[] }) {
  return (
    <View style={styles.list}>
      {targets.map(({ city, date, time, offsetSeconds, dayChange }, index) => (
        <View key={index} style={styles.tile}>
          <View style={styles.line}>
            <AppText variant="value" color="onGradient">
              {city.name}
            </AppText>
            <AppText variant="title" color="onGradient">
              {formatTime(time)}
            </AppText>
          </View>
          <View style={styles.line}>
            <AppText variant="caption" color="onGradient">
              {formatUtcOffset(offsetSeconds)}
            </AppText>
            <AppText variant="caption" color="onGradient">
              {formatDate(date)} · {formatDayChange(dayChange)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs, marginVertical: SPACING.sm },
  tile: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.md,
    backgroundColor: ON_GRADIENT.tile,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
