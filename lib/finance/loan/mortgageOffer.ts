import { Decimal } from '@/lib/number/decimal';

import { calculateBorrowingCost } from './apr';
import { calculateMortgageLoan, type MortgageTerms } from './mortgage';
import { calculateRepayment } from './repayment';

type MortgageOfferTerms = MortgageTerms & { fees: Decimal | null };

export type MortgageOffer = ReturnType<typeof calculateMortgageOffer>;

/** Returns the figures by which offers are compared. */
export function calculateMortgageOffer(terms: MortgageOfferTerms) {
  const { loan, downPayment } = calculateMortgageLoan(terms);
  const repayment = calculateRepayment(loan, null);
  const fees = terms.fees ?? new Decimal(0);
  return {
    loan,
    schedule: repayment.schedule,
    upfrontAmount: downPayment.plus(fees),
    ...calculateBorrowingCost(repayment, fees),
  };
}
