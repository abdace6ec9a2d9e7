import { CURRENCIES } from './currencies';
import type { LatestRates } from './ratesSource';
import { validateLatestRates } from './validateLatestRates';

function createRates(rateCount: number) {
  return Object.fromEntries(CURRENCIES.slice(0, rateCount).map(({ code }) => [code, 2]));
}

function validateResponse(overrides: Partial<LatestRates>) {
  return validateLatestRates(
    { base: 'USD', capturedAt: '2026-03-10', rates: createRates(160), ...overrides },
    { origin: 'downloaded', minCapturedAt: '2026-02-01', now: new Date('2026-03-10T00:30:00Z') },
  );
}

it('accepts 160 valid rates', () => {
  expect(validateResponse({})).toEqual({
    base: 'USD',
    capturedAt: '2026-03-10',
    origin: 'downloaded',
    rates: createRates(160),
  });
});

it('does not count unknown codes', () => {
  const rates = { ...createRates(159), BTC: 2, DEM: 2 };

  expect(() => validateResponse({ rates })).toThrow('received 159');
});

it.each([0, -1, NaN, Infinity, '2', null])('does not count the rate %p', (rate) => {
  const rates = { ...createRates(160), EUR: rate };

  expect(() => validateResponse({ rates })).toThrow('received 159');
});

it('drops an invalid rate from a set that is still complete', () => {
  const rates = { ...createRates(166), EUR: 0 };

  expect(validateResponse({ rates }).rates).not.toHaveProperty('EUR');
});

it('accepts the capture date of the current set', () => {
  expect(validateResponse({ capturedAt: '2026-02-01' }).capturedAt).toBe('2026-02-01');
});

it.each([
  ['2026-01-31', '2026-02-01 or later'],
  ['2026-03-11', 'in the future'],
  ['2026-02-30', 'Invalid'],
  ['2026-13-01', 'Invalid'],
  ['2026-03-01T10:00:00Z', 'Invalid'],
  ['latest', 'Invalid'],
])('rejects the capture date %s', (capturedAt, expected) => {
  expect(() => validateResponse({ capturedAt })).toThrow(expected);
});
