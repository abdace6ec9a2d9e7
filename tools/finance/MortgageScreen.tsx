import { DonutChart } from '@/components/charts/DonutChart';
import { makeOptional, type FieldValues } from '@/components/form/field';
import { createMoneyField, createPercentField } from '@/components/form/fields/numberFields';
import { createUnitChoiceField } from '@/components/form/fields/unitChoiceField';
import { ToolForm } from '@/components/form/ToolForm';
import type { ToolResult } from '@/components/results/toolResult';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { calculateMortgage } from '@/lib/finance/loan/mortgage';
import { calculateRepayment } from '@/lib/finance/loan/repayment';
import { MAX_MONEY_AMOUNT } from '@/lib/finance/money';
import { sumDecimals } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { createTermField, repaymentFields } from './loan/loanFields';
import { buildLoanResult, buildPaymentSummary } from './loan/loanResult';

const PRICE_SHARE_UNITS = [
  {
    value: 'percent',
    label: 'Percent of the price',
    symbol: '%',
    kind: 'percent',
    min: 0,
    max: 100,
  },
  {
    value: 'amount',
    label: 'Amount',
    symbol: 'amount',
    kind: 'money',
    min: 0,
    max: MAX_MONEY_AMOUNT,
  },
] as const;

const COSTS_EXPLANATION =
  'The monthly payment adds a twelfth of the yearly tax and insurance, and the monthly fees, such as HOA dues or mortgage insurance. They stay constant. The schedule, the last payment and the total repaid leave them out. The total cost is the down payment plus every monthly payment until the loan is repaid.';

const fields = {
  price: createMoneyField({ label: 'Home price', initialValue: '400000', greaterThan: 0 }),
  downPayment: createUnitChoiceField({
    label: 'Down payment',
    units: PRICE_SHARE_UNITS,
    initialValue: '20',
    presets: { percent: ['0', '5', '10', '20', '25'] },
  }),
  annualRatePercent: createPercentField({ label: 'Interest rate', initialValue: '6.5' }),
  termMonths: createTermField({
    initialValue: '30',
    initialUnitId: 'years',
    presetYears: [10, 15, 20, 25, 30],
  }),
  yearlyTax: makeOptional(
    createUnitChoiceField({ label: 'Yearly property tax', units: PRICE_SHARE_UNITS }),
  ),
  yearlyInsurance: makeOptional(createMoneyField({ label: 'Yearly insurance', width: 'half' })),
  monthlyFees: makeOptional(createMoneyField({ label: 'Monthly fees', width: 'half' })),
  ...repaymentFields,
};

function buildMortgageResult(
  values: FieldValues<typeof fields>,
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

export default function MortgageScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} fields={fields} buildResult={buildMortgageResult} />;
}
