import AsyncStorage from '@react-native-async-storage/async-storage';

import { registerApp } from '@/registerApp';

import { createFakeRatesSource } from './fakeRatesSource';

registerApp({ storage: AsyncStorage, ratesSource: createFakeRatesSource() });
