import { webcrypto } from 'node:crypto';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { getCalendars, getLocales } from 'expo-localization';
import { renderRouter } from 'expo-router/testing-library';

import { ServicesContext } from '@/context/ServicesContext';
import { createFakeRatesSource } from '@/dev/fakeRatesSource';

import { createMemoryStorage } from './createMemoryStorage';

const DEFAULT_LOCALE = { languageTag: 'en-GB', decimalSeparator: '.', measurementSystem: 'metric' };
const DEFAULT_CALENDAR = { uses24hourClock: true, firstWeekday: 2, timeZone: 'UTC' };

/** Runs the timers and promises that are due, such as storage writes and lazy imports. */
export async function flushPendingWork() {
  await act(() => jest.advanceTimersByTimeAsync(50));
}

/** Starts the app at `route` with the real router and store. Other options replace services. */
export async function renderApp({
  route = '/',
  locale = {},
  calendar = {},
  ...serviceOverrides
} = {}) {
  jest.mocked(getLocales).mockReturnValue([{ ...DEFAULT_LOCALE, ...locale }]);
  jest.mocked(getCalendars).mockReturnValue([{ ...DEFAULT_CALENDAR, ...calendar }]);
  const services = {
    storage: createMemoryStorage(),
    ratesSource: createFakeRatesSource(),
    randomSource: webcrypto,
    ...serviceOverrides,
  };

  const { getPathname } = renderRouter('./app', {
    initialUrl: route,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await flushPendingWork();
  return { ...services, getPathname };
}

/** Closes the running app and starts it again. Pass the `storage` that renderApp returned. */
export async function restartApp(options) {
  await flushPendingWork();
  screen.unmount();
  return renderApp(options);
}

export async function openTab(name: string) {
  fireEvent.press(screen.getByRole('tab', { name }));
  await flushPendingWork();
}
