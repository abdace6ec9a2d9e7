import AsyncStorage from '@react-native-async-storage/async-storage';

import { registerApp } from './registerApp';

registerApp({ storage: AsyncStorage });
