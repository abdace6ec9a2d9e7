import { InputError } from '@/lib/InputError';
import type { Decimal } from '@/lib/number/decimal';

import {
  calculateSustainableWithdrawal,
  isPerpetuity,
  simulateDrawdown,
  type DrawdownTerms,
} from './drawdown';
import { calculateMonthlyRate, MONTHS_PER_YEAR } from '../periods';
import { calculateInvestmentGrowth } from './investment';

export const MAX_AGE = 120;

export type RetirementPlan = {
  currentAge: number;
  retirementAge: number;
  currentSavings: Decimal;
  monthlyDeposit: Decimal;
  annualReturnPercent: Decimal;
  /** Null keeps `annualReturnPercent` during retirement. */
  retiredReturnPercent: Decimal | null;
  inflationPercent: Decimal;
};

function projectSavings(plan: RetirementPlan) {
  const { annualReturnPercent, retiredReturnPercent } = plan;
  const yearCount = plan.retirementAge - plan.currentAge;
  if (yearCount <= 0) throw new InputError('Enter an age above your current age', 'retirementAge');

  const savingSchedule = calculateInvestmentGrowth({
    initialAmount: plan.currentSavings,
    monthlyDeposit: plan.monthlyDeposit,
    annualReturnPercent,
    monthCount: yearCount * MONTHS_PER_YEAR,
    paymentTiming: 'end',
  });
  const terms: DrawdownTerms = {
    savings: savingSchedule.finalBalance,
    monthlyRate: calculateMonthlyRate(retiredReturnPercent ?? annualReturnPercent),
    inflationFactor: plan.inflationPercent.dividedBy(100).plus(1),
  };
  /** Prices at retirement, relative to today's. */
  const priceIndex = terms.inflationFactor.pow(yearCount);
  return { savingSchedule, realSavings: terms.savings.dividedBy(priceIndex), terms, priceIndex };
}

/** Returns the savings at retirement and the income that they pay until `endAge`. "Real" is in today's money. */
export function calculateRetirementIncome(plan: RetirementPlan & { endAge: number }) {
  const { savingSchedule, realSavings, terms, priceIndex } = projectSavings(plan);
  const yearCount = plan.endAge - plan.retirementAge;
  if (yearCount <= 0) throw new InputError('Enter an age above your retirement age', 'endAge');

  const firstWithdrawal = calculateSustainableWithdrawal(terms, yearCount);
  return {
    savingSchedule,
    realSavings,
    firstWithdrawal,
    realIncome: firstWithdrawal.dividedBy(priceIndex),
    drawdownSchedule: simulateDrawdown(terms, firstWithdrawal, yearCount).schedule,
  };
}

/** Returns how long the savings pay `monthlySpending`, which is in today's money, up to MAX_AGE. */
export function calculateSavingsDuration(plan: RetirementPlan & { monthlySpending: Decimal }) {
  const { savingSchedule, realSavings, terms, priceIndex } = projectSavings(plan);
  const firstWithdrawal = plan.monthlySpending.times(priceIndex);
  const { schedule, fundedMonthCount } = simulateDrawdown(
    terms,
    firstWithdrawal,
    MAX_AGE - plan.retirementAge,
  );
  return {
    savingSchedule,
    realSavings,
    firstWithdrawal,
    drawdownSchedule: schedule,
    fundedMonthCount,
    isPerpetual: isPerpetuity(terms, firstWithdrawal),
  };
}
