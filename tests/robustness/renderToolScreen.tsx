import { webcrypto } from 'node:crypto';

import { render } from '@testing-library/react-native';
import { getCalendars, getLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { Provider } from 'react-redux';

import { AppThemeProvider } from '@/components/app/AppThemeProvider';
import { ServicesContext } from '@/context/ServicesContext';
import { createFakeRatesSource } from '@/dev/fakeRatesSource';
import type { Tool } from '@/lib/catalog/tool';
import type { AppStore } from '@/store/createStore';
import { createMemoryStorage } from '@/tests/createMemoryStorage';
import { loadStore } from '@/tests/loadStore';
import { flushPendingWork } from '@/tests/renderApp';

// Focus effects need a navigator. They only refresh the clock, which these tests fix.
jest.mock('expo-router', () => ({
  ...jest.requireActual('expo-router'),
  useFocusEffect: jest.fn(),
}));

/**
 * Renders a tool without the router and its error boundary, so that an exception fails the test.
 * `screen.rerender` keeps the providers.
 */
export async function renderToolScreen(tool: Tool): Promise<AppStore> {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 8, 12) });
  (getLocales as jest.Mock).mockReturnValue([{ languageTag: 'en-GB' }]);
  (getCalendars as jest.Mock).mockReturnValue([{ uses24hourClock: true, timeZone: 'UTC' }]);
  const { default: ToolScreen } = await tool.screenLoader();
  const storage = createMemoryStorage();
  const { store } = await loadStore({ storage });
  const services = { storage, ratesSource: createFakeRatesSource(), randomSource: webcrypto };

  function Providers({ children }: { children: ReactNode }) {
    return (
      <ServicesContext value={services}>
        <Provider store={store}>
          <AppThemeProvider>{children}</AppThemeProvider>
        </Provider>
      </ServicesContext>
    );
  }

  render(<ToolScreen tool={tool} />, { wrapper: Providers });
  await flushPendingWork();
  return store;
}
