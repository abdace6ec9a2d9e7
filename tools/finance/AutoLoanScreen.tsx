import { makeOptional, type FieldValues } from '@/components/form/field';
import { createMoneyField, createPercentField } from '@/components/form/fields/numberFields';
import { createSwitchField } from '@/components/form/fields/switchField';
import { ToolForm } from '@/components/form/ToolForm';
import type { ToolResult } from '@/components/results/toolResult';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { calculateAutoLoan } from '@/lib/finance/loan/autoLoan';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { createTermField, repaymentFields } from './loan/loanFields';
import { buildLoanResult } from './loan/loanResult';

const TAX_EXPLANATION =
  'Sales tax and fees are added to the loan. The tax is on the price less the trade-in, or on the full price when “Trade-in lowers the tax” is off. The total cost is the down payment, the trade-in and all payments.';

const fields = {
  price: createMoneyField({ label: 'Vehicle price', initialValue: '35000', greaterThan: 0 }),
  downPayment: makeOptional(
    createMoneyField({ label: 'Down payment', initialValue: '5000', width: 'half' }),
  ),
  annualRatePercent: createPercentField({
    label: 'Interest rate',
    initialValue: '5.9',
    width: 'half',
  }),
  termMonths: createTermField({
    initialValue: '60',
    initialUnitId: 'months',
    presetYears: [3, 4, 5, 6, 7],
  }),
  tradeInValue: makeOptional(createMoneyField({ label: 'Trade-in', width: 'half' })),
  salesTaxPercent: makeOptional(createPercentField({ label: 'Sales tax', width: 'half' })),
  hasTradeInTaxCredit: createSwitchField({
    label: 'Trade-in lowers the tax',
    description: 'Tax the price less the trade-in',
    initialValue: true,
  }),
  fees: makeOptional(createMoneyField({ label: 'Fees', width: 'half' })),
  ...repaymentFields,
};

function buildAutoLoanResult(
  values: FieldValues<typeof fields>,
  formatter: NumberFormatter,
): ToolResult {
  const { formatMoney } = formatter;
  const { repayment, salesTax, totalCost } = calculateAutoLoan(values);
  const result = buildLoanResult(repayment, values.firstPaymentDate, formatter);
  return {
    ...result,
    details: [
      ...result.details,
      { label: 'Loan amount', value: formatMoney(repayment.loan.principal) },
      ...(values.salesTaxPercent ? [{ label: 'Tax amount', value: formatMoney(salesTax) }] : []),
      { label: 'Total cost', value: formatMoney(totalCost) },
    ],
    formula: `P = price + tax + fees − down payment − trade-in\n${result.formula}`,
    explanation: `${result.explanation}\n\n${TAX_EXPLANATION}`,
  };
}

export default function AutoLoanScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} fields={fields} buildResult={buildAutoLoanResult} />;
}
