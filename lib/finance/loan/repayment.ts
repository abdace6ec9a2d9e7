import { Decimal } from '@/lib/number/decimal';

import { buildAmortizationSchedule, type Loan, type Schedule } from './amortization';

export type Repayment = {
  loan: Loan;
  /** 0 when there is none. */
  extraPayment: Decimal;
  /** Includes the extra payment. */
  schedule: Schedule;
  /** The schedule without the extra payment. */
  contractSchedule: Schedule;
  savedInterest: Decimal;
  savedMonthCount: number;
};

export function calculateRepayment(loan: Loan, optionalExtraPayment: Decimal | null): Repayment {
  const extraPayment = optionalExtraPayment ?? new Decimal(0);
  const contractSchedule = buildAmortizationSchedule(loan);
  const schedule = extraPayment.isZero()
    ? contractSchedule
    : buildAmortizationSchedule(loan, extraPayment);
  return {
    loan,
    extraPayment,
    schedule,
    contractSchedule,
    savedInterest: contractSchedule.totalInterest.minus(schedule.totalInterest),
    savedMonthCount: contractSchedule.rows.length - schedule.rows.length,
  };
}
