import { fireEvent, screen } from '@testing-library/react-native';

import { flushPendingWork, renderApp, restartApp } from '@/tests/renderApp';
import {
  fillFields,
  getResultText,
  pickOption,
  pressButton,
  renderTool,
  selectOption,
} from '@/tests/toolScreen';

// Pins the rates, so a rates update breaks no test.
jest.mock('@/assets/data/bundledRates.json', () => ({
  base: 'USD',
  capturedAt: '2026-09-29',
  origin: 'bundled',
  rates: { USD: 1, EUR: 0.8, GBP: 0.75 },
}));

async function openShareInCurrency() {
  pressButton('Convert one share');
  await flushPendingWork();
}

describe('splitting a bill and converting the share', () => {
  it.each([
    ['.', '126.40', '36.34 USD = 27.26 GBP'],
    [',', '126,40', '36,34 USD = 27,26 GBP'],
  ])(
    'passes the share to Currency with the separator "%s"',
    async (decimalSeparator, bill, expected) => {
      await renderTool('tip', { locale: { decimalSeparator } });

      fillFields({ 'Bill amount': bill, People: '4' });
      selectOption('15%');
      await openShareInCurrency();
      pickOption('To currency', 'British Pound');

      expect(getResultText('Result')).toBe(expected);
    },
  );

  it('keeps the currencies that were last used', async () => {
    const { storage } = await renderTool('currency');
    pickOption('From currency', 'British Pound');
    await restartApp({ storage, route: '/tools/tip' });
    await flushPendingWork();

    await openShareInCurrency();

    expect(getResultText('Result')).toBe('33.24 GBP = 35.46 EUR');
  });
});

describe('converting a recipe from cups to grams', () => {
  it.each([
    ['.', '2.25', ['2¼ US cup = 281.25 g', '1½ US cup = 340.5 g']],
    [',', '2,25', ['2¼ US cup = 281,25 g', '1½ US cup = 340,5 g']],
  ])(
    'keeps grams for the next ingredient with the separator "%s"',
    async (decimalSeparator, flourCups, expected) => {
      await renderTool('cooking', { locale: { decimalSeparator } });

      pickOption('To unit', 'Gram');
      fillFields({ From: flourCups });
      const flourResult = getResultText('Result');
      selectOption('Butter');
      fillFields({ From: '1' });
      selectOption('½');

      expect([flourResult, getResultText('Result')]).toEqual(expected);
    },
  );

  it.each([
    ['.', '1.5 cups butter to g', '1½ US cup = 340.5 g'],
    [',', '1,5 cups butter to g', '1½ US cup = 340,5 g'],
  ])(
    'opens Cooking from a search with the separator "%s"',
    async (decimalSeparator, query, expected) => {
      await renderApp({ route: '/tools', locale: { decimalSeparator } });

      fillFields({ 'Search tools': query });
      await flushPendingWork();
      fireEvent.press(screen.getByTestId('search-answer'));
      await flushPendingWork();

      expect(getResultText('Result')).toBe(expected);
    },
  );
});
