import { solveForPayment } from '@/lib/finance/loan/solveLoan';
import { Decimal } from '@/lib/number/decimal';

/** Returns a loan with its calculated payment. */
export function createLoan(principal, annualRatePercent, termMonths) {
  return solveForPayment({
    principal: new Decimal(principal),
    annualRatePercent: new Decimal(annualRatePercent),
    termMonths,
  });
}
