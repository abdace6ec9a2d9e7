import { Decimal } from '@/lib/number/decimal';

import { calculateRetirementIncome, calculateSavingsDuration } from './retirement';

function createPlan({
  savings = 50000,
  deposit = 500,
  rate = 6,
  retiredRate = null,
  inflation = 2.5,
  spending = 2500,
  ...ages
}) {
  return {
    currentAge: 35,
    retirementAge: 65,
    endAge: 90,
    currentSavings: new Decimal(savings),
    monthlyDeposit: new Decimal(deposit),
    annualReturnPercent: new Decimal(rate),
    retiredReturnPercent: retiredRate === null ? null : new Decimal(retiredRate),
    inflationPercent: new Decimal(inflation),
    monthlySpending: new Decimal(spending),
    ...ages,
  };
}

it.each([
  [{}, '4084.85'],
  [{ retiredRate: 3 }, '2897.25'],
  [{ rate: 0, inflation: 0 }, '766.67'],
  [{ savings: 0, deposit: 0 }, '0.00'],
])('returns the first monthly income with %j', (overrides, expected) => {
  expect(calculateRetirementIncome(createPlan(overrides)).firstWithdrawal.toFixed(2)).toBe(
    expected,
  );
});

it.each([-50, 0, 6, 50])(
  'uses up the savings at the end age with a return of %d percent',
  (rate) => {
    const { rows } = calculateRetirementIncome(
      createPlan({ rate, savings: 1e12 }),
    ).drawdownSchedule;
    expect(rows.findIndex(({ balance }) => balance.isZero())).toBe(25);
  },
);

it.each([
  [{}, 207],
  [{ retiredRate: 3 }, 160],
  [{ rate: 0, inflation: 0 }, 92],
  [{ savings: 0, deposit: 0 }, 0],
])('counts the fully funded months with %j', (overrides, expected) => {
  expect(calculateSavingsDuration(createPlan(overrides)).fundedMonthCount).toBe(expected);
});

it('withdraws only what is left in the last year', () => {
  const { drawdownSchedule } = calculateSavingsDuration(
    createPlan({ rate: 0, inflation: 0, spending: 9000 }),
  );
  expect(drawdownSchedule.rows.map(({ deposits }) => deposits.toNumber())).toEqual([
    0, -108000, -108000, -14000,
  ]);
});

it.each([
  [1150, true],
  [1150.01, false],
])('compares a spending of %d with the monthly return of 1150', (spending, expected) => {
  const plan = createPlan({ rate: 0, retiredRate: 6, inflation: 0, spending });
  expect(calculateSavingsDuration(plan).isPerpetual).toBe(expected);
});

it('rejects an end age that is not above the retirement age', () => {
  expect(() => calculateRetirementIncome(createPlan({ endAge: 65 }))).toThrow(
    'Enter an age above your retirement age',
  );
});
