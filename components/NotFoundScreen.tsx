import { router } from 'expo-router';

import { BackButton } from './BackButton';
import { EmptyState } from './EmptyState';
import { ScreenLayout } from './ScreenLayout';

export function NotFoundScreen() {
  return (
    <ScreenLayout title="Not found" hasTabBar={false} headerLeft={<BackButton />}>
      <EmptyState
        icon="compass-outline"
        title="Tool not found"
        description="This link does not lead to any tool in the app."
        actionLabel="Browse tools"
        onAction={() => router.dismissTo('/tools')}
      />
    </ScreenLayout>
  );
}
