import { InputError } from '@/lib/InputError';
import { Decimal } from '@/lib/number/decimal';

import { findRoot } from '../findRoot';
import { calculateAnnuityFactor, calculateDiscountFactor } from './annuity';
import { MONTHS_PER_YEAR } from '../periods';
import type { Repayment } from './repayment';

/** Returns the nominal yearly rate at which the contract's payments are worth the principal less `fees`. */
export function calculateAprPercent({ loan, contractSchedule }: Repayment, fees: Decimal): Decimal {
  const { rows, lastPayment } = contractSchedule;
  const amountFinanced = loan.principal.minus(fees);
  if (amountFinanced.lessThanOrEqualTo(0)) {
    throw new InputError('The fees must be less than the loan amount', 'fees');
  }

  function calculateNetPresentValue(monthlyRate: Decimal): Decimal {
    return loan.payment
      .times(calculateAnnuityFactor(monthlyRate, rows.length - 1))
      .plus(lastPayment.times(calculateDiscountFactor(monthlyRate, rows.length)))
      .minus(amountFinanced);
  }

  // At this rate, even a perpetuity of the largest payment is worth only half of amountFinanced.
  const maxMonthlyRate = Decimal.max(loan.payment, lastPayment).times(2).dividedBy(amountFinanced);
  return findRoot(calculateNetPresentValue, 0, maxMonthlyRate).times(100 * MONTHS_PER_YEAR);
}

/** `fees` are paid to the lender at the start. `financeCharge` is the interest plus the fees. */
export function calculateBorrowingCost(repayment: Repayment, fees: Decimal) {
  return {
    financeCharge: repayment.schedule.totalInterest.plus(fees),
    aprPercent: fees.isZero()
      ? repayment.loan.annualRatePercent
      : calculateAprPercent(repayment, fees),
  };
}
