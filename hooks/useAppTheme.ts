import { useTheme } from 'react-native-paper';

import type { AppTheme } from '@/constants/appTheme';

/** `colors.primary` is the accent of the nearest AccentProvider, and `primaryContainer` its tint. */
export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
