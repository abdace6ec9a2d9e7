import type { Loan } from '@/lib/finance/loan/amortization';
import { calculateMonthlyRate } from '@/lib/finance/periods';
import type { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

const RATE_DIGIT_COUNT = 10;
const APR_DECIMALS = 3;

export const PAYMENT_FORMULA = 'Payment = P × r ÷ (1 − (1 + r)^−n)\nAt 0%: payment = P ÷ n';
export const PRINCIPAL_FORMULA = 'P = payment × (1 − (1 + r)^−n) ÷ r\nAt 0%: P = payment × n';
export const TERM_FORMULA =
  'Interest = balance × r\nNew balance = balance + interest − payment\nn = months from P to a balance of 0';

export const SCHEDULE_EXPLANATION =
  'P is the loan, r the yearly rate ÷ 12 and n the number of months. Payments fall at each month’s end and, like the interest, are rounded half up to cents; the last one takes the remainder. An extra payment goes to principal. A lender that charges interest by the day will differ slightly.';

export const APR_EXPLANATION =
  'The APR is the yearly rate at which the required payments repay the loan less its upfront fees. It follows the US convention; a UK or EU APR compounds monthly and is higher.';

export function formatApr(aprPercent: Decimal, { formatFixed }: NumberFormatter): string {
  return `${formatFixed(aprPercent, APR_DECIMALS)}%`;
}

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
