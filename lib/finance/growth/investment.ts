import { calculatePercentRatio } from '@/lib/arithmetic/percentage';
import { roundToCents } from '@/lib/finance/money';
import { Decimal, dropGuardDigits, subtractWithoutResidue } from '@/lib/number/decimal';

import { calculateMonthlyRate, MONTHS_PER_YEAR } from '../periods';
import { calculateFutureValue, type PaymentTiming } from './futureValue';
import type { GrowthSchedule } from './growthSchedule';
import { projectGrowth } from './projectGrowth';

export type InvestmentTerms = {
  initialAmount: Decimal;
  /** Nominal, compounded monthly. */
  annualReturnPercent: Decimal;
  monthCount: number;
  paymentTiming: PaymentTiming;
};

export function calculateInvestmentGrowth({
  initialAmount,
  monthlyDeposit,
  annualReturnPercent,
  monthCount,
  paymentTiming,
}: InvestmentTerms & { monthlyDeposit: Decimal }): GrowthSchedule {
  return projectGrowth({
    presentValue: initialAmount,
    payment: monthlyDeposit,
    paymentTiming,
    periodicRate: calculateMonthlyRate(annualReturnPercent),
    periodsPerYear: MONTHS_PER_YEAR,
    years: Decimal.div(monthCount, MONTHS_PER_YEAR),
  });
}

/** Returns the monthly deposit that reaches `goalAmount`, rounded up to cents; 0 if none is needed. */
export function calculateRequiredDeposit({
  goalAmount,
  initialAmount,
  annualReturnPercent,
  monthCount,
  paymentTiming,
}: InvestmentTerms & { goalAmount: Decimal }): Decimal {
  const terms = {
    periodicRate: calculateMonthlyRate(annualReturnPercent),
    periodCount: monthCount,
    paymentTiming,
  };
  const balanceWithoutDeposits = calculateFutureValue({ ...terms, presentValue: initialAmount });
  if (roundToCents(balanceWithoutDeposits).greaterThanOrEqualTo(goalAmount)) return new Decimal(0);

  const deposit = goalAmount
    .minus(balanceWithoutDeposits)
    .dividedBy(calculateFutureValue({ ...terms, payment: 1 }));
  return dropGuardDigits(deposit).toDecimalPlaces(2, Decimal.ROUND_UP);
}

/** Returns the compound annual growth rate in percent. `years` must be at least one day. */
export function calculateAnnualizedRate(growthFactor: Decimal, years: Decimal): Decimal {
  return subtractWithoutResidue(growthFactor.pow(Decimal.div(1, years)), new Decimal(1)).times(100);
}

type ReturnInput = { startValue: Decimal; endValue: Decimal; years: Decimal };

export function calculateReturn({ startValue, endValue, years }: ReturnInput) {
  const gain = endValue.minus(startValue);
  return {
    gain,
    totalReturnPercent: calculatePercentRatio(gain, startValue),
    annualReturnPercent: calculateAnnualizedRate(endValue.dividedBy(startValue), years),
  };
}
