import type { Loan } from '@/lib/finance/loan/amortization';
import { calculateMonthlyRate } from '@/lib/finance/loan/annuity';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

const RATE_DIGIT_COUNT = 10;

export const PAYMENT_FORMULA = 'Payment = P × r ÷ (1 − (1 + r)^−n)\nAt 0%: payment = P ÷ n';
export const PRINCIPAL_FORMULA = 'P = payment × (1 − (1 + r)^−n) ÷ r\nAt 0%: P = payment × n';
export const TERM_FORMULA =
  'Interest = balance × r\nNew balance = balance + interest − payment\nn = months from P to a balance of 0';

export const SCHEDULE_EXPLANATION =
  'P is the loan amount, r the yearly rate ÷ 12 and n the number of months. The rate is fixed, and each payment falls at the end of a full month. The payment and each month’s interest are rounded half up to cents. The last payment takes the remainder, and the totals come from the schedule. An extra payment goes to principal from the first month. A lender that charges interest by the day will differ slightly.';

function formatMonthlyRate(loan: Loan, { formatSignificant }: NumberFormatter): string {
  return formatSignificant(calculateMonthlyRate(loan.annualRatePercent), RATE_DIGIT_COUNT);
}

export function buildRateStep(loan: Loan, formatter: NumberFormatter): string {
  return `r = ${formatter.formatExact(loan.annualRatePercent)}% ÷ 12 = ${formatMonthlyRate(loan, formatter)}`;
}

export function buildPaymentSteps(loan: Loan, formatter: NumberFormatter): string[] {
  const rate = formatMonthlyRate(loan, formatter);
  const operation = loan.annualRatePercent.isZero()
    ? `÷ ${loan.termMonths}`
    : `× ${rate} ÷ (1 − (1 + ${rate})^−${loan.termMonths})`;
  return [
    buildRateStep(loan, formatter),
    `Payment = ${formatter.formatMoney(loan.principal)} ${operation} = ${formatter.formatMoney(loan.payment)}`,
  ];
}

export function buildPrincipalSteps(loan: Loan, formatter: NumberFormatter): string[] {
  const rate = formatMonthlyRate(loan, formatter);
  const factor = loan.annualRatePercent.isZero()
    ? loan.termMonths
    : `(1 − (1 + ${rate})^−${loan.termMonths}) ÷ ${rate}`;
  return [
    buildRateStep(loan, formatter),
    `P = ${formatter.formatMoney(loan.payment)} × ${factor} = ${formatter.formatMoney(loan.principal)}`,
  ];
}
