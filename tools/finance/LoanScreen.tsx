import { makeOptional } from '@/components/form/field';
import { createMoneyField, createPercentField } from '@/components/form/fields/numberFields';
import { ToolForm } from '@/components/form/ToolForm';
import { createMode } from '@/components/form/toolMode';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { calculateBorrowingCost } from '@/lib/finance/loan/apr';
import { calculateRepayment } from '@/lib/finance/loan/repayment';
import { solveForPayment, solveForPrincipal, solveForTerm } from '@/lib/finance/loan/solveLoan';
import { formatYearsAndMonths, MONTHS_PER_YEAR } from '@/lib/finance/periods';

import { createTermField, repaymentFields } from './loan/loanFields';
import {
  APR_EXPLANATION,
  buildPrincipalSteps,
  buildRateStep,
  formatApr,
  PRINCIPAL_FORMULA,
  TERM_FORMULA,
} from './loan/loanMethod';
import { buildLoanResult } from './loan/loanResult';

const AMOUNT_OPTIONS = { greaterThan: 0, width: 'half' } as const;

const principal = createMoneyField({
  label: 'Loan amount',
  initialValue: '25000',
  ...AMOUNT_OPTIONS,
});
const payment = createMoneyField({
  label: 'Monthly payment',
  initialValue: '500',
  ...AMOUNT_OPTIONS,
});
const annualRatePercent = createPercentField({
  label: 'Interest rate',
  initialValue: '7.5',
  width: 'half',
});
const termMonths = createTermField({
  initialValue: '60',
  initialUnitId: 'months',
  presetYears: [1, 2, 3, 5, 10],
});
const fees = makeOptional(createMoneyField({ label: 'Fees', width: 'half' }));

const paymentMode = createMode({
  id: 'payment',
  label: 'Payment',
  fields: { principal, annualRatePercent, termMonths, fees, ...repaymentFields },
  buildResult(values, formatter) {
    const repayment = calculateRepayment(solveForPayment(values), values.extraPayment);
    const result = buildLoanResult(repayment, values.firstPaymentDate, formatter);
    if (!values.fees || values.fees.isZero()) return result;

    const { aprPercent, financeCharge } = calculateBorrowingCost(repayment, values.fees);
    return {
      ...result,
      tiles: [...result.tiles, { label: 'APR', value: formatApr(aprPercent, formatter) }],
      details: [
        ...result.details,
        { label: 'Interest and fees', value: formatter.formatMoney(financeCharge) },
      ],
      explanation: `${result.explanation}\n\n${APR_EXPLANATION}`,
    };
  },
});

const amountMode = createMode({
  id: 'amount',
  label: 'Amount',
  fields: { payment, annualRatePercent, termMonths, ...repaymentFields },
  buildResult(values, formatter) {
    const loan = solveForPrincipal(values);
    const repayment = calculateRepayment(loan, values.extraPayment);
    return {
      ...buildLoanResult(repayment, values.firstPaymentDate, formatter),
      primary: { label: 'You can borrow', value: formatter.formatMoney(loan.principal) },
      caption: undefined,
      formula: PRINCIPAL_FORMULA,
      steps: buildPrincipalSteps(loan, formatter),
    };
  },
});

const termMode = createMode({
  id: 'term',
  label: 'Payoff time',
  fields: { principal, annualRatePercent, payment, ...repaymentFields },
  buildResult(values, formatter) {
    const repayment = calculateRepayment(solveForTerm(values, formatter), values.extraPayment);
    const monthCount = repayment.schedule.rows.length;
    return {
      ...buildLoanResult(repayment, values.firstPaymentDate, formatter),
      primary: {
        label: 'Paid off in',
        value: formatter.formatInteger(monthCount),
        unit: monthCount === 1 ? 'month' : 'months',
      },
      caption: monthCount < MONTHS_PER_YEAR ? undefined : formatYearsAndMonths(monthCount),
      formula: TERM_FORMULA,
      steps: [buildRateStep(repayment.loan, formatter)],
    };
  },
});

const modes = [paymentMode, amountMode, termMode];

export default function LoanScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={modes} />;
}
