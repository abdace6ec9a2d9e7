import { useLocalSearchParams, type ErrorBoundaryProps } from 'expo-router';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { BackButton } from '@/components/BackButton';
import { EmptyState } from '@/components/EmptyState';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SPACING } from '@/constants/theme';
import { useToolInputs } from '@/hooks/useToolInputs';

/** Replaces a tool that threw. Its saved inputs can be the cause, so the user can reset them. */
export function ToolErrorScreen({ retry }: ErrorBoundaryProps) {
  const { toolId } = useLocalSearchParams<{ toolId: string }>();
  const { savedInputs, resetInputs } = useToolInputs(toolId);

  function resetAndRetry() {
    resetInputs(Object.keys(savedInputs));
    void retry();
  }

  return (
    <ScreenLayout title="Something went wrong" hasTabBar={false} headerLeft={<BackButton />}>
      <EmptyState
        icon="warning-outline"
        title="This tool stopped working"
        description="Try again. If it keeps happening, reset the tool to its example inputs."
        actionLabel="Try again"
        onAction={retry}
      />
      <AppButton
        mode="text"
        label="Reset this tool"
        onPress={resetAndRetry}
        style={styles.resetButton}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  resetButton: { alignSelf: 'center', marginBottom: SPACING.xl },
});
