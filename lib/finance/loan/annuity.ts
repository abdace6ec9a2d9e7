import { Decimal } from '@/lib/number/decimal';

import { roundToCents } from '../money';
import { MONTHS_PER_YEAR } from '../periods';

/** Converts an annual percentage to a monthly fraction. */
const RATE_DIVISOR = new Decimal(100 * MONTHS_PER_YEAR);

/** A lower monthly rate changes no cent of any loan, and 1 − (1 + r)^−n would cancel to noise. */
const NEGLIGIBLE_MONTHLY_RATE = new Decimal('1e-20');

export function calculateMonthlyInterest(balance: Decimal, annualRatePercent: Decimal): Decimal {
  return roundToCents(balance.times(annualRatePercent).dividedBy(RATE_DIVISOR));
}

/** Returns the present value of 1 that is paid after `monthCount` months. */
export function calculateDiscountFactor(monthlyRate: Decimal, monthCount: number): Decimal {
  return monthlyRate.plus(1).toPower(-monthCount);
}

/** Returns the present value of 1 that is paid at the end of each of `monthCount` months. */
export function calculateAnnuityFactor(monthlyRate: Decimal, monthCount: number): Decimal {
  if (monthlyRate.lessThan(NEGLIGIBLE_MONTHLY_RATE)) return new Decimal(monthCount);
  return Decimal.sub(1, calculateDiscountFactor(monthlyRate, monthCount)).dividedBy(monthlyRate);
}
