import AsyncStorage from '@react-native-async-storage/async-storage';

import { registerApp } from '@/registerApp';
import { secureRandomSource } from '@/services/secureRandom';

import { createFakeRatesSource } from './fakeRatesSource';

registerApp({
  storage: AsyncStorage,
  ratesSource: createFakeRatesSource(),
  randomSource: secureRandomSource,
});
