import { calculatePercentOf } from '@/lib/arithmetic/percentage';
import type { Decimal } from '@/lib/number/decimal';

import { calculatePeriodicRate } from '../periods';
import { calculateFutureValue } from './futureValue';
import { buildGrowthSchedule, listYearEnds, type GrowthSchedule } from './growthSchedule';
import { calculateAnnualizedRate } from './investment';
import { projectGrowth } from './projectGrowth';

export const PERIODS_PER_YEAR = {
  yearly: 1,
  semiannual: 2,
  quarterly: 4,
  monthly: 12,
  weekly: 52,
  daily: 365,
};

export type Compounding = keyof typeof PERIODS_PER_YEAR | 'continuous';

type InterestInput = { principal: Decimal; annualRatePercent: Decimal; years: Decimal };

function getCompoundingTerms(annualRatePercent: Decimal, compounding: Compounding) {
  if (compounding === 'continuous') {
    // Continuous compounding at r equals yearly compounding at e^r − 1.
    return { periodicRate: annualRatePercent.dividedBy(100).exp().minus(1), periodsPerYear: 1 };
  }
  const periodsPerYear = PERIODS_PER_YEAR[compounding];
  return { periodicRate: calculatePeriodicRate(annualRatePercent, periodsPerYear), periodsPerYear };
}

export function calculateCompoundInterest({
  principal,
  annualRatePercent,
  years,
  compounding,
}: InterestInput & { compounding: Compounding }): GrowthSchedule {
  return projectGrowth({
    ...getCompoundingTerms(annualRatePercent, compounding),
    presentValue: principal,
    years,
  });
}

export function calculateSimpleInterest({
  principal,
  annualRatePercent,
  years,
}: InterestInput): GrowthSchedule {
  const yearlyInterest = calculatePercentOf(annualRatePercent, principal);
  return buildGrowthSchedule(
    listYearEnds(years).map((yearEnd) => ({
      years: yearEnd,
      balance: principal.plus(yearlyInterest.times(yearEnd)),
      contributions: principal,
    })),
  );
}

/** Returns the percentage by which a balance grows in one year. */
export function calculateEffectiveRate(
  annualRatePercent: Decimal,
  compounding: Compounding,
): Decimal {
  const { periodicRate, periodsPerYear } = getCompoundingTerms(annualRatePercent, compounding);
  return calculateFutureValue({
    presentValue: 100,
    periodicRate,
    periodCount: periodsPerYear,
  }).minus(100);
}

/** Returns the percentage that, compounded yearly, earns as much as simple interest over `years`. */
export function calculateSimpleEffectiveRate(annualRatePercent: Decimal, years: Decimal): Decimal {
  return calculateAnnualizedRate(annualRatePercent.dividedBy(100).times(years).plus(1), years);
}
