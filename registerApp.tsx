import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';

import { ServicesContext, type Services } from '@/context/ServicesContext';

export function registerApp(services: Services): void {
  const routes = require.context('./app');

  registerRootComponent(() => (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  ));
}
