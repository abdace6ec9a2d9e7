import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { AccentProvider } from '@/components/AccentProvider';
import { BackButton } from '@/components/BackButton';
import { ScreenLayout } from '@/components/ScreenLayout';
import { useLazyComponent } from '@/hooks/useLazyComponent';
import type { ToolScreenProps } from '@/lib/catalog/tool';

import { FavoriteButton } from './FavoriteButton';

/** Shows a tool's header at once, and its screen as soon as the code has loaded. */
export function LazyToolScreen({ tool }: ToolScreenProps) {
  const { Component: Screen } = useLazyComponent(tool.screenLoader);
  return (
    <AccentProvider accent={tool.accent}>
      <ScreenLayout
        title={tool.name}
        hasTabBar={false}
        headerLeft={<BackButton />}
        headerRight={<FavoriteButton toolId={tool.id} />}
      >
        {Screen ? (
          <Screen tool={tool} />
        ) : (
          <ActivityIndicator testID="tool-loading" aria-label="Loading" style={styles.spinner} />
        )}
      </ScreenLayout>
    </AccentProvider>
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
