import { flushPendingWork, renderApp } from '@/tests/renderApp';
import { fillFields } from '@/tests/toolScreen';

const mockOnEvaluate = jest.fn();

jest.mock('@/lib/units/defineUnit', () => {
  mockOnEvaluate('units');
  return jest.requireActual('@/lib/units/defineUnit');
});
jest.mock('@/lib/currency/bundledRateSet', () => {
  mockOnEvaluate('rates');
  return jest.requireActual('@/lib/currency/bundledRateSet');
});

it('evaluates the unit tables and the rates only when a query can be a conversion', async () => {
  await renderApp({ route: '/tools' });
  fillFields({ 'Search tools': 'tip' });
  await flushPendingWork();
  expect(mockOnEvaluate).not.toHaveBeenCalled();

  fillFields({ 'Search tools': '12 ft' });
  await flushPendingWork();
  expect(mockOnEvaluate.mock.calls.flat().sort()).toEqual(['rates', 'units']);
});
