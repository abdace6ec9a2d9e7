import { DefaultTheme, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { PaperProvider, type ProviderProps } from 'react-native-paper';

import { getAppTheme, type AppTheme } from '@/constants/appTheme';
import { APP_ACCENT } from '@/constants/theme';
import { useAppSelector } from '@/store/hooks';
import { selectThemeSetting } from '@/store/settingsSlice';

import { PaperIcon } from './PaperIcon';

// Paper calls `icon` as a plain function, so it cannot be the component itself.
const PAPER_SETTINGS: ProviderProps['settings'] = { icon: (props) => <PaperIcon {...props} /> };

function createNavigationTheme({ dark, colors }: AppTheme): Theme {
  const { primary, background, surface, text, border, error } = colors;
  return {
    ...DefaultTheme,
    dark,
    colors: { primary, background, card: surface, text, border, notification: error },
  };
}

/** Applies the theme setting to the components, the navigators and the system bars. */
export function AppThemeProvider({ children }: { children: ReactNode }) {
  const themeSetting = useAppSelector(selectThemeSetting);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = getAppTheme(themeSetting === 'system' ? systemScheme : themeSetting, APP_ACCENT);

  useEffect(() => {
    // Themes native views, such as the navigation bar and the text selection menu.
    if (Platform.OS === 'web') return;
    Appearance.setColorScheme(themeSetting === 'system' ? 'unspecified' : themeSetting);
  }, [themeSetting]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <ThemeProvider value={createNavigationTheme(theme)}>
        <StatusBar style={theme.dark ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </PaperProvider>
  );
}
