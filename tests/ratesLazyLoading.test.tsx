import { renderApp } from './renderApp';

const mockEvaluatedModules: string[] = [];

function mockTrackedModule(moduleName: string) {
  mockEvaluatedModules.push(moduleName);
  return jest.requireActual(moduleName);
}

jest.mock('axios', () => mockTrackedModule('axios'));
jest.mock('@/assets/data/bundledRates.json', () =>
  mockTrackedModule('@/assets/data/bundledRates.json'),
);
jest.mock('@/assets/data/currencies.json', () =>
  mockTrackedModule('@/assets/data/currencies.json'),
);

it('evaluates neither the rates, the currency table nor axios at start-up', async () => {
  const { createHttpRatesSource } = await import('@/services/httpRatesSource');
  await import('@/app/(tabs)/settings');

  await renderApp({ ratesSource: createHttpRatesSource('/usd.json') });

  expect(mockEvaluatedModules).toEqual([]);
});
