import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

import { registerApp } from './registerApp';
import { createHttpRatesSource } from './services/httpRatesSource';
import { secureRandomSource } from './services/secureRandom';

registerApp({
  storage: AsyncStorage,
  ratesSource: createHttpRatesSource(Constants.expoConfig?.extra?.ratesUrl),
  randomSource: secureRandomSource,
});
