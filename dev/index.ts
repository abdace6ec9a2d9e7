import { registerApp } from '@/registerApp';
import { secureRandomSource } from '@/services/secureRandom';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeRatesSource } from './fakeRatesSource';

registerApp({
  storage: AsyncStorage,
  ratesSource: createFakeRatesSource(),
  randomSource: secureRandomSource,
});
