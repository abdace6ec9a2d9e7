import { weakMapMemoize } from '@reduxjs/toolkit';
import { StyleSheet } from 'react-native';

import type { AppTheme } from '@/constants/appTheme';

import { useAppTheme } from './useAppTheme';

/** Returns a hook that gives a component's styles, built once for each theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: AppTheme) => Styles,
): () => Styles {
  const getStyles = weakMapMemoize((theme: AppTheme) =>
    StyleSheet.create<Styles>(buildStyles(theme)),
  );
  return function useStyles() {
    return getStyles(useAppTheme());
  };
}
