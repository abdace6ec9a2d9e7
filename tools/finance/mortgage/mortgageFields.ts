import { makeOptional } from '@/components/form/field';
import { createMoneyField, createPercentField } from '@/components/form/fields/numberFields';
import { createUnitChoiceField } from '@/components/form/fields/unitChoiceField';
import { MAX_MONEY_AMOUNT } from '@/lib/finance/money';

import { createTermField, repaymentFields } from '../loan/loanFields';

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

const EXAMPLE_RATE = { initialValue: '6.5' };
const EXAMPLE_TERM = { initialValue: '30', initialUnitId: 'years' } as const;

const purchaseFields = {
  price: createMoneyField({ label: 'Home price', initialValue: '400000', greaterThan: 0 }),
  downPayment: createUnitChoiceField({
    label: 'Down payment',
    units: PRICE_SHARE_UNITS,
    initialValue: '20',
    presets: { percent: ['0', '5', '10', '20', '25'] },
  }),
};

export const paymentFields = {
  ...purchaseFields,
  annualRatePercent: createPercentField({ label: 'Interest rate', ...EXAMPLE_RATE }),
  termMonths: createTermField({ ...EXAMPLE_TERM, presetYears: [10, 15, 20, 25, 30] }),
  yearlyTax: makeOptional(
    createUnitChoiceField({ label: 'Yearly property tax', units: PRICE_SHARE_UNITS }),
  ),
  yearlyInsurance: makeOptional(createMoneyField({ label: 'Yearly insurance', width: 'half' })),
  monthlyFees: makeOptional(createMoneyField({ label: 'Monthly fees', width: 'half' })),
  ...repaymentFields,
};

/** Offer A shares its saved inputs with `paymentFields`. The names of offer B add the suffix B. */
export const comparisonFields = {
  annualRatePercent: createPercentField({ label: 'Rate A', ...EXAMPLE_RATE, width: 'half' }),
  annualRatePercentB: createPercentField({ label: 'Rate B', initialValue: '6', width: 'half' }),
  termMonths: createTermField({ label: 'Term A', ...EXAMPLE_TERM, width: 'half' }),
  termMonthsB: createTermField({ label: 'Term B', ...EXAMPLE_TERM, width: 'half' }),
  fees: makeOptional(createMoneyField({ label: 'Upfront fees A', width: 'half' })),
  feesB: makeOptional(createMoneyField({ label: 'Upfront fees B', width: 'half' })),
  ...purchaseFields,
  priceB: makeOptional(createMoneyField({ label: 'Home price B, if different', greaterThan: 0 })),
  downPaymentB: makeOptional(
    createUnitChoiceField({ label: 'Down payment B, if different', units: PRICE_SHARE_UNITS }),
  ),
};
