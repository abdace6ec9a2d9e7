import { router } from 'expo-router';

import { EmptyState } from '@/components/EmptyState';
import { ClearHistoryButton } from '@/components/history/ClearHistoryButton';
import { HistoryList } from '@/components/history/HistoryList';
import { ScreenLayout } from '@/components/ScreenLayout';
import { selectHistoryEntries } from '@/store/historySlice';
import { useAppSelector } from '@/store/hooks';

export default function HistoryRoute() {
  const entries = useAppSelector(selectHistoryEntries);
  const hasEntries = entries.length > 0;

  return (
    <ScreenLayout
      title="History"
      headerRight={hasEntries && <ClearHistoryButton entryCount={entries.length} />}
    >
      {hasEntries ? (
        <HistoryList entries={entries} />
      ) : (
        <EmptyState
          icon="time-outline"
          title="No calculations yet"
          description="Every calculation you finish with = is kept here, ready to use again."
          actionLabel="Open the calculator"
          onAction={() => router.navigate('/')}
        />
      )}
    </ScreenLayout>
  );
}
