import { ExpoRoot } from 'expo-router';

import { ServicesContext, type Services } from '@/context/ServicesContext';

const routes = require.context('./app');

export function AppRoot({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
