import { InputError } from '@/lib/InputError';
import { Decimal, sumDecimals } from '@/lib/number/decimal';

import { calculatePercentAmount, roundToCents } from '../money';
import { MONTHS_PER_YEAR } from '../periods';
import { calculateRepayment } from './repayment';
import { solveForPayment } from './solveLoan';

/** An amount, or a percentage of the price. */
type PriceShare = { value: Decimal; unitId: 'amount' | 'percent' };

export type MortgageTerms = {
  price: Decimal;
  downPayment: PriceShare;
  annualRatePercent: Decimal;
  termMonths: number;
};

type MortgageInput = MortgageTerms & {
  yearlyTax: PriceShare | null;
  yearlyInsurance: Decimal | null;
  monthlyFees: Decimal | null;
  extraPayment: Decimal | null;
};

function resolveAmount({ value, unitId }: PriceShare, price: Decimal): Decimal {
  return unitId === 'percent' ? calculatePercentAmount(price, value) : value;
}

function convertToMonthly(yearlyAmount: Decimal | null): Decimal {
  return roundToCents(Decimal.div(yearlyAmount ?? 0, MONTHS_PER_YEAR));
}

/** Returns the loan for the price less the down payment, and the down payment as an amount. */
export function calculateMortgageLoan(terms: MortgageTerms) {
  const { price, annualRatePercent, termMonths } = terms;
  const downPayment = resolveAmount(terms.downPayment, price);
  if (downPayment.greaterThanOrEqualTo(price)) {
    throw new InputError('The down payment must be less than the price', 'downPayment');
  }

  const loan = solveForPayment({
    principal: price.minus(downPayment),
    annualRatePercent,
    termMonths,
  });
  return { loan, downPayment };
}

export function calculateMortgage(input: MortgageInput) {
  const { price, yearlyTax } = input;
  const { loan, downPayment } = calculateMortgageLoan(input);
  const monthlyTax = convertToMonthly(yearlyTax && resolveAmount(yearlyTax, price));
  const monthlyInsurance = convertToMonthly(input.yearlyInsurance);
  const monthlyFees = input.monthlyFees ?? new Decimal(0);
  const monthlyCosts = sumDecimals([monthlyTax, monthlyInsurance, monthlyFees]);
  const repayment = calculateRepayment(loan, input.extraPayment);
  const { rows, totalPaid } = repayment.schedule;
  const totalCost = sumDecimals([downPayment, totalPaid, monthlyCosts.times(rows.length)]);
  return {
    repayment,
    downPayment,
    monthlyTax,
    monthlyInsurance,
    monthlyFees,
    monthlyCosts,
    totalCost,
  };
}
