import { Decimal } from '@/lib/number/decimal';

import { compareOffers, getUnitPriceDecimals } from './compareOffers';

function comparePairs(...pairs: [price: number, quantity: number][]) {
  const offers = pairs.map(([price, quantity], index) => ({
    rowNumber: index + 1,
    price: new Decimal(price),
    quantity: new Decimal(quantity),
  }));
  return compareOffers(offers, new Decimal(1));
}

it('divides each price by its quantity', () => {
  const { pricedOffers } = comparePairs([3.49, 0.5], [5.99, 1]);
  expect(pricedOffers.map(({ unitPrice }) => unitPrice.toString())).toEqual(['6.98', '5.99']);
});

it('measures the saving against the next cheapest offer', () => {
  expect(comparePairs([20, 1], [8, 1], [10, 1]).saving?.percent.toString()).toBe('20');
});

it('marks every offer of a tie whose unit price does not terminate', () => {
  const { pricedOffers } = comparePairs([1, 3], [5, 3], [7, 21]);
  expect(pricedOffers.map(({ isBest }) => isBest)).toEqual([true, false, true]);
});

it('has no saving when all offers tie', () => {
  expect(comparePairs([1, 3], [2, 6]).saving).toBeNull();
});

it.each([
  [['6.98', '5.99'], 2],
  [['0.35', '0.32'], 2],
  [['0.698', '0.599'], 3],
  [['0.001234', '0.5'], 5],
  [['5.994', '5.996'], 3],
  [['5.9901', '5.9902'], 4],
  [['5.9901', '5.9901'], 2],
])('shows unit prices %j with %d decimals', (prices, expected) => {
  expect(getUnitPriceDecimals(prices.map((price) => new Decimal(price)))).toBe(expected);
});
