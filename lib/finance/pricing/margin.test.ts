import { Decimal } from '@/lib/number/decimal';

import { solveMargin, type MarginInput } from './margin';

function createInput(values: Partial<Record<keyof MarginInput, number>>): MarginInput {
  const toDecimal = (value?: number) => (value === undefined ? null : new Decimal(value));
  return {
    cost: toDecimal(values.cost),
    price: toDecimal(values.price),
    marginPercent: toDecimal(values.marginPercent),
    markupPercent: toDecimal(values.markupPercent),
  };
}

it.each([
  [{ cost: 60, price: 100 }, [60, 100, 40, 40, 66.67]],
  [{ cost: 60, marginPercent: 40 }, [60, 100, 40, 40, 66.67]],
  [{ cost: 60, markupPercent: 50 }, [60, 90, 30, 33.33, 50]],
  [{ price: 100, marginPercent: 40 }, [60, 100, 40, 40, 66.67]],
  [{ price: 100, markupPercent: 300 }, [25, 100, 75, 75, 300]],
  [{ cost: 100, price: 80 }, [100, 80, -20, -25, -20]],
  [{ cost: 100, marginPercent: -25 }, [100, 80, -20, -25, -20]],
  [{ cost: 60, marginPercent: 0 }, [60, 60, 0, 0, 0]],
  [{ cost: 10, marginPercent: 30 }, [10, 14.29, 4.29, 30.02, 42.9]],
])('solves %j', (values, expected) => {
  const { cost, price, profit, marginPercent, markupPercent } = solveMargin(createInput(values));
  const percents = [marginPercent, markupPercent].map((percent) => percent.toDecimalPlaces(2));
  expect([cost, price, profit, ...percents].map(Number)).toEqual(expected);
});

it.each([
  [{ cost: 60, marginPercent: 100 }, 'A margin must be below 100%'],
  [{ price: 60, marginPercent: 120 }, 'A margin must be below 100%'],
  [{ price: 60, markupPercent: -100 }, 'A markup must be above −100%'],
  [{ price: 0.01, marginPercent: 99 }, 'This makes the cost less than a cent'],
  [{ cost: 0.01, markupPercent: -99 }, 'This makes the price less than a cent'],
  [{ marginPercent: 20, markupPercent: 25 }, 'at least one of them cost or price'],
])('rejects %j', (values, expected) => {
  expect(() => solveMargin(createInput(values))).toThrow(expected);
});
