import { createContext, use } from 'react';

import type { RatesSource } from '@/lib/currency/ratesSource';
import type { RandomSource } from '@/lib/password/randomSource';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';

/** The dependencies that an entry point passes to the app. */
export type Services = {
  storage: KeyValueStorage;
  ratesSource: RatesSource;
  randomSource: RandomSource;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside a ServicesContext provider');
  return services;
}
