import type { FieldValues } from '@/components/form/field';
import { createMode } from '@/components/form/toolMode';
import type { ToolResult } from '@/components/results/toolResult';
import { calculateMortgageOffer, type MortgageOffer } from '@/lib/finance/loan/mortgageOffer';
import { catchInputError, InputError } from '@/lib/InputError';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { comparisonFields } from './mortgageFields';
import { OfferTables } from './OfferTables';
import { APR_EXPLANATION } from '../loan/loanMethod';

const COMPARISON_EXPLANATION =
  'Each loan runs its full term at a fixed rate. If you sell or refinance early, upfront fees such as points weigh more. Property tax, insurance and extra payments are left out.';

type ComparisonValues = FieldValues<typeof comparisonFields>;

/** An InputError names the field of offer B. */
function calculateOfferB(values: ComparisonValues): MortgageOffer {
  const { value: offer, error } = catchInputError(() =>
    calculateMortgageOffer({
      price: values.priceB ?? values.price,
      downPayment: values.downPaymentB ?? values.downPayment,
      annualRatePercent: values.annualRatePercentB,
      termMonths: values.termMonthsB,
      fees: values.feesB,
    }),
  );
  if (error) throw new InputError(error.message, `${error.fieldName}B`);
  return offer;
}

function buildComparisonResult(
  values: ComparisonValues,
  { formatMoney }: NumberFormatter,
): ToolResult {
  const offers = { A: calculateMortgageOffer(values), B: calculateOfferB(values) };
  const difference = offers.B.financeCharge.minus(offers.A.financeCharge);
  const cheaperOfferId = difference.lessThan(0) ? 'B' : 'A';
  return {
    primary: {
      label: 'Cheaper overall',
      value: difference.isZero() ? 'Neither' : `Offer ${cheaperOfferId}`,
    },
    caption: difference.isZero()
      ? 'Interest and fees come to the same'
      : `${formatMoney(difference.abs())} less in interest and fees`,
    tiles: [
      { label: 'Loan payment A', value: formatMoney(offers.A.loan.payment) },
      { label: 'Loan payment B', value: formatMoney(offers.B.loan.payment) },
    ],
    content: <OfferTables offers={offers} cheaperOfferId={cheaperOfferId} />,
    formula: 'Cost = total interest + upfront fees',
    explanation: `${COMPARISON_EXPLANATION}\n\n${APR_EXPLANATION}`,
  };
}

export const comparisonMode = createMode({
  id: 'comparison',
  label: 'Compare two',
  fields: comparisonFields,
  buildResult: buildComparisonResult,
});
