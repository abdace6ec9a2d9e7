import { roundToCents } from '@/lib/finance/money';
import { Decimal, subtractWithoutResidue } from '@/lib/number/decimal';

import { MONTHS_PER_YEAR } from '../periods';
import { calculateFutureValue } from './futureValue';
import { buildGrowthSchedule, type GrowthSchedule } from './growthSchedule';

/** Withdrawals are made at each month's end, and rise by `inflationFactor` once a year. */
export type DrawdownTerms = { savings: Decimal; monthlyRate: Decimal; inflationFactor: Decimal };

/** Returns what a balance of 1, and a monthly payment of 1, are worth after a year. */
function getYearlyFactors(monthlyRate: Decimal) {
  const terms = { periodicRate: monthlyRate, periodCount: MONTHS_PER_YEAR };
  return {
    growthFactor: calculateFutureValue({ ...terms, presentValue: 1 }),
    annuityFactor: calculateFutureValue({ ...terms, payment: 1 }),
  };
}

/** Returns the unrounded first monthly withdrawal that uses up the savings in `yearCount` years. */
export function calculateSustainableWithdrawal(
  { savings, monthlyRate, inflationFactor }: DrawdownTerms,
  yearCount: number,
): Decimal {
  const { growthFactor, annuityFactor } = getYearlyFactors(monthlyRate);
  // After inflation, the withdrawals are a level yearly annuity at the real rate of return.
  const realTerms = {
    periodicRate: growthFactor.dividedBy(inflationFactor).minus(1),
    periodCount: yearCount,
  };
  const payment = annuityFactor.dividedBy(inflationFactor);
  return calculateFutureValue({ ...realTerms, presentValue: savings }).dividedBy(
    calculateFutureValue({ ...realTerms, payment }),
  );
}

/** True when the return above inflation covers the withdrawals, so the savings never run out. */
export function isPerpetuity(
  { savings, monthlyRate, inflationFactor }: DrawdownTerms,
  firstWithdrawal: Decimal,
): boolean {
  const { growthFactor, annuityFactor } = getYearlyFactors(monthlyRate);
  const realReturn = savings.times(growthFactor.minus(inflationFactor));
  return subtractWithoutResidue(
    realReturn,
    firstWithdrawal.times(annuityFactor),
  ).greaterThanOrEqualTo(0);
}

function isOverdrawn(balance: Decimal): boolean {
  return balance.isNegative() && !roundToCents(balance).isZero();
}

/** Returns the number of full withdrawals in the last year, and their sum with the partial one after them. */
function depleteBalance(openingBalance: Decimal, withdrawal: Decimal, monthlyRate: Decimal) {
  const monthFactor = monthlyRate.plus(1);
  let balance = openingBalance.times(monthFactor);
  let monthCount = 0;
  while (!isOverdrawn(balance.minus(withdrawal))) {
    balance = balance.minus(withdrawal).times(monthFactor);
    monthCount++;
  }
  return { monthCount, withdrawnAmount: withdrawal.times(monthCount).plus(balance) };
}

/** Follows the savings until they are used up, or for `maxYearCount` years. */
export function simulateDrawdown(
  { savings, monthlyRate, inflationFactor }: DrawdownTerms,
  firstWithdrawal: Decimal,
  maxYearCount: number,
): { schedule: GrowthSchedule; fundedMonthCount: number } {
  const { growthFactor, annuityFactor } = getYearlyFactors(monthlyRate);
  let balance = savings;
  let contributions = savings;
  let withdrawal = firstWithdrawal;
  let fundedMonthCount = 0;
  const snapshots = [{ years: new Decimal(0), balance, contributions }];

  for (let year = 1; year <= maxYearCount && !roundToCents(balance).isZero(); year++) {
    const closingBalance = balance.times(growthFactor).minus(withdrawal.times(annuityFactor));
    const { monthCount, withdrawnAmount } = isOverdrawn(closingBalance)
      ? depleteBalance(balance, withdrawal, monthlyRate)
      : {
          monthCount: MONTHS_PER_YEAR,
          withdrawnAmount: withdrawal.times(MONTHS_PER_YEAR),
        };

    balance = Decimal.max(0, closingBalance);
    contributions = contributions.minus(withdrawnAmount);
    withdrawal = withdrawal.times(inflationFactor);
    fundedMonthCount += monthCount;
    snapshots.push({ years: new Decimal(year), balance, contributions });
  }
  return { schedule: buildGrowthSchedule(snapshots), fundedMonthCount };
}
