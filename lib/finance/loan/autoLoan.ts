import { InputError } from '@/lib/InputError';
import { Decimal } from '@/lib/number/decimal';

import { calculatePercentAmount } from '../money';
import { calculateRepayment } from './repayment';
import { assertPrincipalWithinLimit, solveForPayment } from './solveLoan';

type AutoLoanInput = {
  price: Decimal;
  downPayment: Decimal | null;
  annualRatePercent: Decimal;
  termMonths: number;
  tradeInValue: Decimal | null;
  salesTaxPercent: Decimal | null;
  /** Taxes the price less the trade-in instead of the full price. */
  hasTradeInTaxCredit: boolean;
  fees: Decimal | null;
  extraPayment: Decimal | null;
};

const ZERO = new Decimal(0);

/** Sales tax and fees are financed. `totalCost` is the down payment, the trade-in and all payments. */
export function calculateAutoLoan(input: AutoLoanInput) {
  const { price, annualRatePercent, termMonths, hasTradeInTaxCredit } = input;
  const downPayment = input.downPayment ?? ZERO;
  const tradeInValue = input.tradeInValue ?? ZERO;
  if (downPayment.greaterThan(price)) {
    throw new InputError('The down payment is more than the price', 'downPayment');
  }
  if (tradeInValue.greaterThan(price)) {
    throw new InputError('The trade-in is worth more than the price', 'tradeInValue');
  }

  const taxableAmount = hasTradeInTaxCredit ? price.minus(tradeInValue) : price;
  const salesTax = calculatePercentAmount(taxableAmount, input.salesTaxPercent ?? ZERO);
  const upfrontAmount = downPayment.plus(tradeInValue);
  const principal = price
    .plus(salesTax)
    .plus(input.fees ?? ZERO)
    .minus(upfrontAmount);
  if (principal.lessThanOrEqualTo(0)) {
    throw new InputError(
      'This leaves nothing to borrow',
      downPayment.isZero() ? 'tradeInValue' : 'downPayment',
    );
  }
  assertPrincipalWithinLimit(principal, 'price');

  const loan = solveForPayment({ principal, annualRatePercent, termMonths });
  const repayment = calculateRepayment(loan, input.extraPayment);
  return { repayment, salesTax, totalCost: upfrontAmount.plus(repayment.schedule.totalPaid) };
}
