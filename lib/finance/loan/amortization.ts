import { Decimal, type DecimalValue } from '@/lib/number/decimal';

import { calculateMonthlyInterest } from './annuity';

/** Amounts are whole cents. `payment` covers at least the first month's interest. */
export type Loan = {
  principal: Decimal;
  annualRatePercent: Decimal;
  termMonths: number;
  payment: Decimal;
};

/** `payment` is `principal` plus `interest`, and `balance` is what remains after it. */
export type ScheduleRow = {
  payment: Decimal;
  principal: Decimal;
  interest: Decimal;
  balance: Decimal;
};

export type Schedule = {
  rows: ScheduleRow[];
  lastPayment: Decimal;
  totalPaid: Decimal;
  totalInterest: Decimal;
};

/** Returns one row a month until the balance is 0. The last payment takes the remainder. */
export function buildAmortizationSchedule(loan: Loan, extraPayment: DecimalValue = 0): Schedule {
  const regularPayment = loan.payment.plus(extraPayment);
  const rows: ScheduleRow[] = [];
  let balance = loan.principal;
  let interest = calculateMonthlyInterest(balance, loan.annualRatePercent);

  while (rows.length + 1 < loan.termMonths) {
    const principal = regularPayment.minus(interest);
    const nextBalance = balance.minus(principal);
    if (nextBalance.isNegative() || nextBalance.isZero()) break;
    balance = nextBalance;
    rows.push({ payment: regularPayment, principal, interest, balance });
    interest = calculateMonthlyInterest(balance, loan.annualRatePercent);
  }

  const lastPayment = balance.plus(interest);
  rows.push({ payment: lastPayment, principal: balance, interest, balance: new Decimal(0) });
  const totalPaid = regularPayment.times(rows.length - 1).plus(lastPayment);
  return { rows, lastPayment, totalPaid, totalInterest: totalPaid.minus(loan.principal) };
}
