import { useEffect, useState, type ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { AccentProvider } from '@/components/AccentProvider';
import { BackButton } from '@/components/BackButton';
import { ScreenLayout } from '@/components/ScreenLayout';
import type { Tool, ToolScreenProps } from '@/lib/catalog/tool';

import { FavoriteButton } from './FavoriteButton';

type LoadState = { Screen?: ComponentType<ToolScreenProps>; error?: unknown };

/** Replaces React.lazy, whose Suspense fallback stays for 300 ms however fast the module loads. */
function useToolScreen(tool: Tool) {
  const [{ Screen, error }, setLoadState] = useState<LoadState>({});

  useEffect(() => {
    tool.screenLoader().then(
      (screenModule) => setLoadState({ Screen: screenModule.default }),
      (loadError: unknown) => setLoadState({ error: loadError }),
    );
  }, [tool]);

  if (error) throw error;
  return { Screen };
}

/** Shows a tool's header at once, and its screen as soon as the code has loaded. */
export function LazyToolScreen({ tool }: ToolScreenProps) {
  const { Screen } = useToolScreen(tool);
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
