import { AppRegistry, Platform } from 'react-native';

import { createMemoryStorage } from '@/tests/createMemoryStorage';
import { addWidgets } from '@/tests/homeScreen';

import { registerApp } from './registerApp';

function mockForbiddenModule(moduleName: string): never {
  throw new Error(`${moduleName} must not be evaluated in a headless start`);
}

// Every screen, tool and slice imports one of these.
jest.mock('expo-router', () => mockForbiddenModule('expo-router'));
jest.mock('react-native-paper', () => mockForbiddenModule('react-native-paper'));
jest.mock('react-native-reanimated', () => mockForbiddenModule('react-native-reanimated'));
jest.mock('@reduxjs/toolkit', () => mockForbiddenModule('@reduxjs/toolkit'));
jest.mock('react-redux', () => mockForbiddenModule('react-redux'));
jest.mock('redux-persist', () => mockForbiddenModule('redux-persist'));
jest.mock('@/tools/registry', () => mockForbiddenModule('@/tools/registry'));

// Both need a running app: one connects to the dev server, the other reads the app's manifest.
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('expo-linking', () => ({ createURL: jest.fn() }));

it('handles keys from the production entry point without screen, tool, router or store code', async () => {
  const { pressKeys, getDisplayLines } = await addWidgets({
    register: () => jest.requireActual('./index'),
  });

  await pressKeys('6×7=');

  expect(getDisplayLines()).toEqual(['6×7 =', '42']);
});

it('registers no headless task on iOS', () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'ios');
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockClear();

  registerApp({ storage: createMemoryStorage() });
  platform.restore();

  expect(registerHeadlessTask).not.toHaveBeenCalled();
});
