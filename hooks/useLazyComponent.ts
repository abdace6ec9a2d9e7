import { useEffect, useState, type ComponentType } from 'react';

type LoadState<Props> = { Component?: ComponentType<Props>; error?: unknown };

/**
 * Calls `loadModule` once `isNeeded` is true, and throws its rejection to the error boundary.
 * Replaces React.lazy, whose Suspense fallback stays for 300 ms however fast the module loads.
 */
export function useLazyComponent<Props>(
  loadModule: () => Promise<{ default: ComponentType<Props> }>,
  isNeeded = true,
) {
  const [{ Component, error }, setLoadState] = useState<LoadState<Props>>({});
  const isLoading = isNeeded && !Component;

  useEffect(() => {
    if (!isLoading) return;
    loadModule().then(
      (loadedModule) => setLoadState({ Component: loadedModule.default }),
      (loadError: unknown) => setLoadState({ error: loadError }),
    );
  }, [isLoading, loadModule]);

  if (error) throw error;
  return { Component, isLoading };
}
