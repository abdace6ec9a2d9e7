import { InputError } from '@/lib/InputError';
import type { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { MAX_MONEY_AMOUNT, roundToCents } from '../money';
import { buildAmortizationSchedule, type Loan } from './amortization';
import { calculateAnnuityFactor, calculateMonthlyInterest } from './annuity';
import { calculateMonthlyRate } from '../periods';

export const MAX_TERM_MONTHS = 600;

/** Completes a loan with its payment, P·r / (1 − (1 + r)^−n) rounded to cents. */
export function solveForPayment({
  principal,
  annualRatePercent,
  termMonths,
}: Omit<Loan, 'payment'>): Loan {
  const annuityFactor = calculateAnnuityFactor(calculateMonthlyRate(annualRatePercent), termMonths);
  const payment = roundToCents(principal.dividedBy(annuityFactor));
  return { principal, annualRatePercent, termMonths, payment };
}

/** Completes a loan with its principal, the present value of the payments rounded to cents. */
export function solveForPrincipal({
  annualRatePercent,
  termMonths,
  payment,
}: Omit<Loan, 'principal'>): Loan {
  const annuityFactor = calculateAnnuityFactor(calculateMonthlyRate(annualRatePercent), termMonths);
  const principal = roundToCents(payment.times(annuityFactor));
  assertPrincipalWithinLimit(principal, 'payment');
  return { principal, annualRatePercent, termMonths, payment };
}

/** Completes a loan with the shortest term in which no payment exceeds `payment`. */
export function solveForTerm(
  { principal, annualRatePercent, payment }: Omit<Loan, 'termMonths'>,
  { formatMoney }: NumberFormatter,
): Loan {
  const firstInterest = calculateMonthlyInterest(principal, annualRatePercent);
  if (payment.lessThanOrEqualTo(firstInterest)) {
    throw new InputError(
      `This never repays the loan. Pay more than the monthly interest of ${formatMoney(firstInterest)}.`,
      'payment',
    );
  }

  const longestLoan = { principal, annualRatePercent, termMonths: MAX_TERM_MONTHS, payment };
  const { rows, lastPayment } = buildAmortizationSchedule(longestLoan);
  if (lastPayment.greaterThan(payment)) {
    throw new InputError(
      `This takes more than ${MAX_TERM_MONTHS} months. Enter a higher payment.`,
      'payment',
    );
  }
  return { ...longestLoan, termMonths: rows.length };
}

/** Throws an InputError for `fieldName` when a derived `principal` exceeds MAX_MONEY_AMOUNT. */
export function assertPrincipalWithinLimit(principal: Decimal, fieldName: string): void {
  if (principal.greaterThan(MAX_MONEY_AMOUNT)) {
    throw new InputError('The loan would be above the limit of 1 trillion', fieldName);
  }
}
