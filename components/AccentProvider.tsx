import type { ReactNode } from 'react';
import { ThemeProvider } from 'react-native-paper';

import { getAppTheme } from '@/constants/appTheme';
import { useAppTheme } from '@/hooks/useAppTheme';
import type { AccentName } from '@/lib/catalog/tool';

type AccentProviderProps = { accent: AccentName; children: ReactNode };

/** Makes `accent` the primary color of its children. */
export function AccentProvider({ accent, children }: AccentProviderProps) {
  const { colorScheme } = useAppTheme();
  return <ThemeProvider theme={getAppTheme(colorScheme, accent)}>{children}</ThemeProvider>;
}
