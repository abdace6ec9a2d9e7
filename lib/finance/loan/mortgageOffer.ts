import { Decimal } from '@/lib/number/decimal';

import { calculateAprPercent } from './apr';
import { calculateMortgageLoan, type MortgageTerms } from './mortgage';
import { calculateRepayment } from './repayment';

/** `fees` are paid to the lender at the start. */
type MortgageOfferTerms = MortgageTerms & { fees: Decimal | null };

export type MortgageOffer = ReturnType<typeof calculateMortgageOffer>;

/** Returns the figures by which offers are compared. `financeCharge` is the interest plus the fees. */
export function calculateMortgageOffer(terms: MortgageOfferTerms) {
  const { loan, downPayment } = calculateMortgageLoan(terms);
  const repayment = calculateRepayment(loan, null);
  const fees = terms.fees ?? new Decimal(0);
  return {
    loan,
    schedule: repayment.schedule,
    upfrontAmount: downPayment.plus(fees),
    financeCharge: repayment.schedule.totalInterest.plus(fees),
    aprPercent: fees.isZero() ? loan.annualRatePercent : calculateAprPercent(repayment, fees),
  };
}
