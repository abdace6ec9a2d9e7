import { Decimal } from '@/lib/number/decimal';

import {
  calculateCompoundInterest,
  calculateEffectiveRate,
  calculateSimpleInterest,
} from './interest';

function createInput(principal, ratePercent, years, compounding = 'monthly') {
  return {
    principal: new Decimal(principal),
    annualRatePercent: new Decimal(ratePercent),
    years: new Decimal(years),
    compounding,
  };
}

it.each([
  [10000, 5, 10, 'yearly', '16288.95'],
  [10000, 5, 10, 'semiannual', '16386.16'],
  [10000, 5, 10, 'quarterly', '16436.19'],
  [10000, 5, 10, 'monthly', '16470.09'],
  [10000, 5, 10, 'weekly', '16483.25'],
  [10000, 5, 10, 'daily', '16486.65'],
  [10000, 5, 10, 'continuous', '16487.21'],
  [10000, 5, 2.5, 'yearly', '11297.26'],
  [10000, 0, 10, 'continuous', '10000.00'],
  [1e12, 5, 100, 'daily', '148362346020004.48'],
])('grows %d at %d percent for %d years, %s', (principal, rate, years, compounding, expected) => {
  const { finalBalance } = calculateCompoundInterest(
    createInput(principal, rate, years, compounding),
  );
  expect(finalBalance.toFixed(2)).toBe(expected);
});

it('rounds a half cent up although the monthly rate does not terminate', () => {
  const { finalBalance } = calculateCompoundInterest(createInput(6, 1, Decimal.div(1, 12)));
  expect(finalBalance.toString()).toBe('6.01');
});

it('ends simple interest on a row for the partial year', () => {
  const { rows } = calculateSimpleInterest(createInput(10000, 5, 2.5));
  expect(rows.map(({ interest }) => interest.toNumber())).toEqual([0, 500, 500, 250]);
});

it.each([
  ['monthly', '5.1162'],
  ['continuous', '5.1271'],
])('returns the effective rate of 5 percent, %s', (compounding, expected) => {
  expect(calculateEffectiveRate(new Decimal(5), compounding).toFixed(4)).toBe(expected);
});
