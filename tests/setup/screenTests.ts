// UTCDateMini must extend the real Date, so it loads before renderRouter installs fake timers.
import '@date-fns/utc/date/mini';
import 'react-native-gesture-handler/jestSetup';

import { NativeModules } from 'react-native';

// The native side of react-native-android-widget, with no widget on the home screen.
NativeModules.AndroidWidget = { getWidgetInfo: jest.fn(async () => []), drawWidgetById: jest.fn() };

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-clipboard', () => {
  let clipboardText = '';
  return {
    getStringAsync: jest.fn(async () => clipboardText),
    setStringAsync: jest.fn(async (text: string) => {
      clipboardText = text;
      return true;
    }),
  };
});

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));
