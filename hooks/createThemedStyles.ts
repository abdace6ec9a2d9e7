import { useMemo } from 'react';
import type { StyleSheet } from 'react-native';

import type { AppTheme } from '@/constants/appTheme';

import { useAppTheme } from './useAppTheme';

/** Returns a hook that builds a component's styles from the current theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: AppTheme) => Styles,
): () => Styles {
  return function useStyles() {
    const theme = useAppTheme();
    return useMemo(() => buildStyles(theme), [theme]);
  };
}
