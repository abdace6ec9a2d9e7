import fc from 'fast-check';

import { Decimal, sumDecimals } from '@/lib/number/decimal';

import { calculateInvestmentGrowth, calculateRequiredDeposit, calculateReturn } from './investment';

function createInput({ initial = 5000, deposit = 300, goal = 250000, rate = 7, ...overrides }) {
  return {
    initialAmount: new Decimal(initial),
    monthlyDeposit: new Decimal(deposit),
    goalAmount: new Decimal(goal),
    annualReturnPercent: new Decimal(rate),
    monthCount: 240,
    paymentTiming: 'end',
    ...overrides,
  };
}

it.each([
  [{}, '176471.69'],
  [{ paymentTiming: 'start' }, '177383.31'],
  [{ rate: 0 }, '77000'],
  [{ rate: 1e-60 }, '77000'],
  [{ rate: -5 }, '47403.52'],
])('returns the final balance with %j', (overrides, expected) => {
  expect(calculateInvestmentGrowth(createInput(overrides)).finalBalance.toString()).toBe(expected);
});

it('has rows that add up to the final balance', () => {
  const inputs = fc.record({
    initial: fc.integer({ min: 0, max: 1e12 }),
    deposit: fc.nat().map((cents) => cents / 100),
    rate: fc.integer({ min: -10000, max: 1500 }).map((basisPoints) => basisPoints / 100),
    monthCount: fc.integer({ min: 1, max: 1200 }),
  });
  fc.assert(
    fc.property(inputs, (input) => {
      const { rows, finalBalance } = calculateInvestmentGrowth(createInput(input));
      const changes = rows.flatMap(({ deposits, interest }) => [deposits, interest]);
      const shownChanges = changes.map((change) => change.toDecimalPlaces(2));
      expect(sumDecimals(shownChanges).plus(input.initial).toFixed()).toBe(finalBalance.toFixed());
    }),
    { seed: 1 },
  );
});

it.each([
  [{}, '441.15'],
  [{ goal: 20000 }, '0'],
  [{ initial: 0, goal: 1200, rate: 0, monthCount: 12 }, '100'],
  [{ initial: 0, goal: 100, rate: 0, monthCount: 3 }, '33.34'],
])('returns the deposit that reaches the goal with %j', (overrides, expected) => {
  expect(calculateRequiredDeposit(createInput(overrides)).toString()).toBe(expected);
});

it.each([
  [18000, 5, '12.4746'],
  [10000, 5, '0.0000'],
  [8100, 2, '-10.0000'],
  [0, 3, '-100.0000'],
  [11000, 0.5, '21.0000'],
])('returns the CAGR from 10000 to %d in %d years', (endValue, years, expected) => {
  const { annualReturnPercent } = calculateReturn({
    startValue: new Decimal(10000),
    endValue: new Decimal(endValue),
    years: new Decimal(years),
  });
  expect(annualReturnPercent.toFixed(4)).toBe(expected);
});
