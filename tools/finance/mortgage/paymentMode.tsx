import { DonutChart } from '@/components/charts/DonutChart';
import type { FieldValues } from '@/components/form/field';
import { createMode } from '@/components/form/toolMode';
import type { ToolResult } from '@/components/results/toolResult';
import { calculateMortgage } from '@/lib/finance/loan/mortgage';
import { calculateRepayment } from '@/lib/finance/loan/repayment';
import { sumDecimals } from '@/lib/number/decimal';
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
  const { loan, downPayment, monthlyTax, monthlyInsurance, monthlyFees, monthlyCosts } =
    calculateMortgage(values);
  const repayment = calculateRepayment(loan, values.extraPayment);
  const { rows, totalPaid } = repayment.schedule;
  const totalCost = sumDecimals([downPayment, totalPaid, monthlyCosts.times(rows.length)]);
  const paymentParts = [
    { label: 'Loan payment', accent: 'blue', value: loan.payment },
    { label: 'Property tax', accent: 'amber', value: monthlyTax },
    { label: 'Insurance', accent: 'teal', value: monthlyInsurance },
    { label: 'Fees', accent: 'fuchsia', value: monthlyFees },
  ] as const;

  const result = buildLoanResult(repayment, values.firstPaymentDate, formatter);
  return {
    ...result,
    ...buildPaymentSummary(loan.payment.plus(monthlyCosts), repayment.extraPayment, formatter),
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
