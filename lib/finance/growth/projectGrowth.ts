import { dropGuardDigits, type Decimal, type DecimalValue } from '@/lib/number/decimal';

import { calculateFutureValue, type PaymentTiming } from './futureValue';
import { buildGrowthSchedule, listYearEnds, type GrowthSchedule } from './growthSchedule';

type GrowthInput = {
  presentValue: Decimal;
  payment?: DecimalValue;
  paymentTiming?: PaymentTiming;
  periodicRate: Decimal;
  periodsPerYear: number;
  years: Decimal;
};

/** Compounds a balance, with a payment per period, year by year. */
export function projectGrowth({
  presentValue,
  payment = 0,
  periodsPerYear,
  years,
  ...terms
}: GrowthInput): GrowthSchedule {
  // Whole years share these two values, because a power per row is too slow while the user types.
  const yearTerms = { ...terms, periodCount: periodsPerYear };
  const yearlyGrowthFactor = calculateFutureValue({ ...yearTerms, presentValue: 1 });
  const yearlyPaymentValue = calculateFutureValue({ ...yearTerms, payment });

  const [start, ...yearEnds] = listYearEnds(years);
  const snapshots = [{ years: start, balance: presentValue, contributions: presentValue }];
  let balance = presentValue;
  for (const yearEnd of yearEnds) {
    const elapsedPeriods = dropGuardDigits(yearEnd.times(periodsPerYear));
    balance = yearEnd.isInteger()
      ? balance.times(yearlyGrowthFactor).plus(yearlyPaymentValue)
      : calculateFutureValue({
          ...terms,
          presentValue: balance,
          payment,
          periodCount: elapsedPeriods.modulo(periodsPerYear),
        });
    snapshots.push({
      years: yearEnd,
      balance,
      contributions: presentValue.plus(elapsedPeriods.times(payment)),
    });
  }
  return buildGrowthSchedule(snapshots);
}
