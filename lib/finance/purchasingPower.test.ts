import { isCurrencyCode } from '@/lib/currency/currencies';
import type { RateSet } from '@/lib/currency/rateSet';
import { Decimal } from '@/lib/number/decimal';

import {
  calculateEquivalentIncome,
  compareWithMarketRate,
  COUNTRIES,
  getCountry,
} from './purchasingPower';

const RATE_SET: RateSet = {
  base: 'USD',
  capturedAt: '2026-09-29',
  origin: 'bundled',
  rates: { USD: 1, INR: 80 },
};

function createComparison(income: number, sourceCode: string, targetCode: string) {
  return {
    income: new Decimal(income),
    source: getCountry(sourceCode),
    target: getCountry(targetCode),
  };
}

it.each([
  [50000, 'US', 'IN', '1004431.500'],
  [40000, 'DE', 'JP', '5469429.550'],
  [30000, 'GB', 'KW', '7769.298'],
  [1234.56, 'IN', 'IN', '1234.560'],
])('converts %d from %s to %s', (income, sourceCode, targetCode, expected) => {
  const actual = calculateEquivalentIncome(createComparison(income, sourceCode, targetCode));
  expect(actual.toFixed(3)).toBe(expected);
});

it.each([
  ['US', 'IN', '-74.8892125'],
  ['IN', 'IN', '0'],
])('compares the prices of %s and %s', (sourceCode, targetCode, expected) => {
  const actual = compareWithMarketRate(createComparison(50000, sourceCode, targetCode), RATE_SET);
  expect(actual.priceDifferencePercent.toString()).toBe(expected);
});

it('has a known currency for every country', () => {
  expect(COUNTRIES.filter(({ currencyCode }) => !isCurrencyCode(currencyCode))).toEqual([]);
});

it('has 196 distinct countries', () => {
  expect(new Set(COUNTRIES.map(({ code }) => code)).size).toBe(196);
});
