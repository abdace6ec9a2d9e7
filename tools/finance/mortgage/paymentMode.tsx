import { DonutChart } from '@/components/charts/DonutChart';
import type { FieldValues } from '@/components/form/field';
import { createMode } from '@/components/form/toolMode';
import type { ToolResult } from '@/components/results/toolResult';
import { calculateMortgage } from '@/lib/finance/loan/mortgage';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { paymentFields } from './mortgageFields';
import { buildLoanResult, buildPaymentSummary } from '../loan/loanResult';

const COSTS_EXPLANATION =
  'The monthly payment includes tax, insurance and fees such as HOA dues, which stay constant. The schedule and the total repaid leave them out. The total cost includes them and the down payment.';

function buildMortgageResult(
  values: FieldValues<typeof paymentFields>,
  formatter: NumberFormatter,
): ToolResult {
  const { formatMoney } = formatter;
  const mortgage = calculateMortgage(values);
  const { repayment, downPayment, monthlyCosts, totalCost } = mortgage;
  const { loan } = repayment;
  const paymentParts = [
    { label: 'Loan payment', accent: 'blue', value: loan.payment },
    { label: 'Property tax', accent: 'amber', value: mortgage.monthlyTax },
    { label: 'Insurance', accent: 'teal', value: mortgage.monthlyInsurance },
    { label: 'Fees', accent: 'fuchsia', value: mortgage.monthlyFees },
  ] as const;

  const result = buildLoanResult(repayment, values.firstPaymentDate, formatter);
  return {
    ...result,
    ...buildPaymentSummary(repayment, monthlyCosts, formatter),
    details: [
      ...result.details,
      { label: 'Loan amount', value: formatMoney(loan.principal) },
      { label: 'Paid up front', value: formatMoney(downPayment) },
      { label: 'Total cost', value: formatMoney(totalCost) },
    ],
    content: (
      <>
        {!monthlyCosts.isZero() && (
          <DonutChart
            title="Monthly cost breakdown"
            slices={paymentParts.map((part) => ({ ...part, valueText: formatMoney(part.value) }))}
          />
        )}
        {result.content}
      </>
    ),
    formula: `P = price − down payment\n${result.formula}`,
    explanation: `${result.explanation}\n\n${COSTS_EXPLANATION}`,
  };
}

export const paymentMode = createMode({
  id: 'payment',
  label: 'Payment',
  fields: paymentFields,
  buildResult: buildMortgageResult,
});
