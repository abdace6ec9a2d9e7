import { Suspense, use } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { AccentProvider } from '@/components/AccentProvider';
import { BackButton } from '@/components/BackButton';
import { ScreenLayout } from '@/components/ScreenLayout';
import type { Tool, ToolScreenProps } from '@/lib/catalog/tool';

import { FavoriteButton } from './FavoriteButton';

/** `use` needs the same promise on every render. */
const screenModules: Record<string, ReturnType<Tool['screenLoader']>> = {};

function loadScreenModule(tool: Tool) {
  return (screenModules[tool.id] ??= tool.screenLoader());
}

function LoadedScreen({ tool }: ToolScreenProps) {
  const { default: Screen } = use(loadScreenModule(tool));
  return <Screen tool={tool} />;
}

/** Shows a tool's header at once, and its screen as soon as the code has loaded. */
export function LazyToolScreen({ tool }: ToolScreenProps) {
  return (
    <AccentProvider accent={tool.accent}>
      <ScreenLayout
        title={tool.name}
        hasTabBar={false}
        headerLeft={<BackButton />}
        headerRight={<FavoriteButton toolId={tool.id} />}
      >
        <Suspense
          fallback={
            <ActivityIndicator testID="tool-loading" aria-label="Loading" style={styles.spinner} />
          }
        >
          <LoadedScreen tool={tool} />
        </Suspense>
      </ScreenLayout>
    </AccentProvider>
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
