import { SectionList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SectionHeading } from '@/components/SectionHeading';
import { SPACING } from '@/constants/theme';
import { useDeviceClock } from '@/hooks/useDeviceClock';
import { formatDayTitle, groupEntriesByDay } from '@/lib/history/groupEntriesByDay';
import type { HistoryEntry } from '@/lib/history/historyEntry';

import { HistoryRow } from './HistoryRow';

/** In screen heights. Each row has gesture handlers, so fewer stay mounted than by default. */
const WINDOW_SIZE = 7;

export function HistoryList({ entries }: { entries: readonly HistoryEntry[] }) {
  const { today, uses24HourClock } = useDeviceClock();

  return (
    <SectionList
      sections={groupEntriesByDay(entries)}
      windowSize={WINDOW_SIZE}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
      renderSectionHeader={({ section }) => (
        <View style={styles.cell}>
          <SectionHeading title={formatDayTitle(section.key, today)} />
        </View>
      )}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <HistoryRow entry={item} uses24HourClock={uses24HourClock} />
        </View>
      )}
      ListFooterComponent={
        <AppText variant="caption" color="secondaryText" style={styles.hint}>
          Tap to use again. Swipe left to delete.
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, paddingTop: SPACING.md },
  cell: { paddingBottom: SPACING.sm },
  hint: { paddingTop: SPACING.sm, textAlign: 'center' },
});
