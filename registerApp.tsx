import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Platform } from 'react-native';

import type { Services } from '@/context/ServicesContext';

/** A widget key can start the process without a screen, so the app loads on its first render. */
export function registerApp(services: Services): void {
  // Asynchronous, so a call during the first render would race with the automatic hide.
  void preventAutoHideAsync();

  registerRootComponent(() => {
    const { AppRoot }: typeof import('./AppRoot') = require('./AppRoot');
    return <AppRoot services={services} />;
  });

  if (Platform.OS === 'android') {
    const widgetTasks: typeof import('./widget/widgetTasks') = require('./widget/widgetTasks');
    widgetTasks.registerWidget(services.storage);
  }
}
