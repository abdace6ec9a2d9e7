import { Decimal } from '@/lib/number/decimal';

import { calculateBreakEven, sampleSales } from './breakEven';

function createInput(fixedCosts: number, cost: number, price: number) {
  return {
    fixedCosts: new Decimal(fixedCosts),
    cost: new Decimal(cost),
    price: new Decimal(price),
  };
}

it.each([
  [5000, 60, 100, 125],
  [5000.01, 60, 100, 126],
  [0, 60, 100, 0],
  [3, 0.2, 0.3, 30],
  [1e12, 0, 0.01, 1e14],
])('covers fixed costs of %d at cost %d and price %d', (fixedCosts, cost, price, expected) => {
  expect(calculateBreakEven(createInput(fixedCosts, cost, price)).unitCount).toBe(expected);
});

it.each([60, 59])('rejects a price of %d at a cost of 60', (price) => {
  expect(() => calculateBreakEven(createInput(5000, 60, price))).toThrow('above the cost');
});

it('samples the break-even point', () => {
  const sales = sampleSales(createInput(5000, 60, 100), 125).find(({ profit }) => profit.isZero());
  expect(sales?.unitCount).toBe(125);
});

it('samples each unit count of a short range once', () => {
  const unitCounts = sampleSales(createInput(40, 60, 100), 1).map(({ unitCount }) => unitCount);
  expect(unitCounts).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
});
