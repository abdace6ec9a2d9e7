import type { Decimal, DecimalValue } from '@/lib/number/decimal';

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

  do {
    const interest = calculateMonthlyInterest(balance, loan.annualRatePercent);
    const regularPrincipal = regularPayment.minus(interest);
    const isLastRow = rows.length + 1 >= loan.termMonths || regularPrincipal.greaterThan(balance);
    const principal = isLastRow ? balance : regularPrincipal;
    const payment = isLastRow ? balance.plus(interest) : regularPayment;
    balance = balance.minus(principal);
    rows.push({ payment, principal, interest, balance });
  } while (!balance.isZero());

  const lastPayment = rows[rows.length - 1].payment;
  const totalPaid = regularPayment.times(rows.length - 1).plus(lastPayment);
  return { rows, lastPayment, totalPaid, totalInterest: totalPaid.minus(loan.principal) };
}
