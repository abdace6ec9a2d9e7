import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { createFakeRatesSource } from '@/dev/fakeRatesSource';
import { createMemoryStorage } from '@/tests/createMemoryStorage';
import { flushPendingWork, renderApp, restartApp } from '@/tests/renderApp';
import { serializeSlice } from '@/tests/serializeSlice';
import {
  copyToClipboard,
  fillFields,
  getResultText,
  pickOption,
  pressButton,
  renderTool,
} from '@/tests/toolScreen';

// Pins the bundled set to the provider's response of 2026-09-29, so a rates update breaks no test.
jest.mock('@/assets/data/bundledRates.json', () => {
  const { parseProviderResponse } = jest.requireActual('@/services/parseProviderResponse');
  const response = jest.requireActual('@/services/fixtures/providerResponse.json');
  return { ...parseProviderResponse(JSON.stringify(response)), origin: 'bundled' };
});

const FAILURE_MESSAGE = "Couldn't update rates; using rates from 29 Sep 2026";
const STALE_NOTICE = /more than 30 days old/;

function createRatesStorage(capturedAt: string, rates: Record<string, number>) {
  const downloadedSet = { base: 'USD', capturedAt, origin: 'downloaded', rates };
  return createMemoryStorage({ 'persist:rates': serializeSlice({ downloadedSet }) });
}

async function refreshRates(durationMs = 1000) {
  pressButton('Refresh rates');
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-12-01T12:00:00Z') });
});

describe('acceptance check 6: offline currency', () => {
  it('converts 100 USD to EUR with the bundled rates and their date', async () => {
    await renderTool('currency', { ratesSource: createFakeRatesSource(['error']) });

    fillFields({ From: '100' });

    expect(getResultText('Result')).toBe('100 USD = 88.02 EUR');
    expect(screen.getByText('Rates from 29 Sep 2026')).toBeOnTheScreen();
  });

  it('makes no request before Refresh rates is pressed', async () => {
    const ratesSource = { fetchLatest: jest.fn() };

    await renderTool('currency', { ratesSource });

    expect(ratesSource.fetchLatest).not.toHaveBeenCalled();
  });
});

describe('acceptance check 7: failed rates refresh', () => {
  it.each(['error', 'timeout', 'incomplete'] as const)(
    'keeps the old rates after the response "%s"',
    async (kind) => {
      await renderTool('currency', { ratesSource: createFakeRatesSource([kind]) });

      await refreshRates(10_000);

      expect(screen.getByRole('alert')).toHaveTextContent(FAILURE_MESSAGE);
      expect(getResultText('Result')).toBe('100 USD = 88.02 EUR');
    },
  );
});

describe('successful refresh', () => {
  it('disables the button while the request is pending', async () => {
    await renderTool('currency');

    await refreshRates(100);

    expect(screen.getByRole('button', { name: 'Refreshing…' })).toBeDisabled();
  });

  it('replaces an earlier failure message with a confirmation', async () => {
    await renderTool('currency', { ratesSource: createFakeRatesSource(['error', 'complete']) });
    await refreshRates();

    await refreshRates();

    expect(screen.getByText('Rates updated')).toBeOnTheScreen();
    expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
  });

  it('keeps the new rates after a restart', async () => {
    const { storage } = await renderTool('currency');
    await refreshRates();

    await restartApp({ route: '/tools/currency', storage });
    await flushPendingWork();

    expect(getResultText('Result')).toBe('100 USD = 96.82 EUR');
    expect(screen.getByText('Rates from 1 Dec 2026')).toBeOnTheScreen();
  });

  it.each(['/tools/currency', '/settings'])('removes the 30-day notice from %s', async (route) => {
    await renderApp({ route });
    expect(await screen.findByText(STALE_NOTICE)).toBeOnTheScreen();

    await refreshRates();

    expect(screen.queryByText(STALE_NOTICE)).toBeNull();
  });
});

describe('stored rates', () => {
  it('prefers bundled rates that are newer', async () => {
    await renderTool('currency', {
      storage: createRatesStorage('2026-09-28', { USD: 1, EUR: 0.5 }),
    });

    expect(getResultText('Result')).toBe('100 USD = 88.02 EUR');
  });

  it('names a selected currency that the set lacks', async () => {
    await renderTool('currency', { storage: createRatesStorage('2026-10-01', { USD: 1 }) });

    expect(screen.getByRole('alert')).toHaveTextContent(
      'No rate for EUR. Refresh rates or choose another currency.',
    );
  });

  it('shows their date in Settings', async () => {
    await renderApp({ route: '/settings', storage: createRatesStorage('2026-10-01', { USD: 1 }) });

    expect(await screen.findByText('Rates from 1 Oct 2026')).toBeOnTheScreen();
  });
});

describe('converter', () => {
  it('calculates From when To is edited', async () => {
    await renderTool('currency');

    fillFields({ To: '50' });

    expect(screen.getByLabelText('From')).toHaveDisplayValue('56.80');
  });

  it('reverses the direction on Swap', async () => {
    await renderTool('currency');

    pressButton('Swap');

    expect(getResultText('Result')).toBe('100 EUR = 113.61 USD');
  });

  it('shows the unit rate both ways', async () => {
    await renderTool('currency');

    expect(screen.getByText('1 USD = 0.880226 EUR')).toBeOnTheScreen();
    expect(screen.getByText('1 EUR = 1.13607 USD')).toBeOnTheScreen();
  });

  it.each(['inr', 'indian', '₹'])('finds the rupee by "%s"', async (query) => {
    await renderTool('currency');
    pressButton('To currency');

    fillFields({ Search: query });
    fireEvent.press(within(screen.getByTestId('picker-options')).getByRole('radio'));

    expect(getResultText('Result')).toBe('100 USD = 9,608.53 INR');
  });

  it('copies the result in the comma format without grouping', async () => {
    await renderTool('currency', { locale: { decimalSeparator: ',' } });

    fillFields({ From: '2.000,50' });

    expect(await copyToClipboard()).toBe('1760,89');
  });
});

describe('saved currencies', () => {
  it('keeps an added currency after Reset', async () => {
    await renderTool('currency');
    fillFields({ From: '5' });
    pickOption('Add currency', 'Kuwaiti Dinar');

    pressButton('Reset');

    expect(getResultText('Kuwaiti Dinar')).toBe('30.871 KWD');
  });

  it('removes a currency', async () => {
    await renderTool('currency');

    pressButton('Remove Japanese Yen');

    expect(screen.queryByText('Japanese Yen')).toBeNull();
  });

  it('restores a removed currency on Undo', async () => {
    await renderTool('currency');
    pressButton('Remove Japanese Yen');

    pressButton('Undo');

    expect(getResultText('Japanese Yen')).toBe('15,748 JPY');
  });

  it('makes a pressed currency the target', async () => {
    await renderTool('currency');

    pressButton('British Pound: 75.54 GBP');

    expect(getResultText('Result')).toBe('100 USD = 75.54 GBP');
  });
});
