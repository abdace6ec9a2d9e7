import { makeOptional, type Field } from '@/components/form/field';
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

const PRICE_OPTIONS = { greaterThan: 0, width: 'half' } as const;
const EXAMPLE_PRICE = { ...PRICE_OPTIONS, initialValue: '400000' };
const EXAMPLE_RATE = { initialValue: '6.5', width: 'half' } as const;
const EXAMPLE_TERM = { initialValue: '30', initialUnitId: 'years' } as const;
const EXAMPLE_DOWN_PAYMENT = {
  units: PRICE_SHARE_UNITS,
  initialValue: '20',
  presets: { percent: ['0', '5', '10', '20', '25'] },
};

/** An optional field of offer B, which says that offer A's value applies while it is empty. */
function makeInherited<Value>(field: Field<Value>): Field<Value | null> {
  return makeOptional({
    ...field,
    render: (props) => field.render({ ...props, placeholder: 'Same as A' }),
  });
}

export const paymentFields = {
  price: createMoneyField({ label: 'Home price', ...EXAMPLE_PRICE }),
  annualRatePercent: createPercentField({ label: 'Interest rate', ...EXAMPLE_RATE }),
  downPayment: createUnitChoiceField({ label: 'Down payment', ...EXAMPLE_DOWN_PAYMENT }),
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
  annualRatePercent: createPercentField({ label: 'Rate A', ...EXAMPLE_RATE }),
  annualRatePercentB: createPercentField({ label: 'Rate B', initialValue: '6', width: 'half' }),
  termMonths: createTermField({ label: 'Term A', ...EXAMPLE_TERM, width: 'half' }),
  termMonthsB: createTermField({ label: 'Term B', ...EXAMPLE_TERM, width: 'half' }),
  fees: makeOptional(createMoneyField({ label: 'Upfront fees A', width: 'half' })),
  feesB: makeOptional(createMoneyField({ label: 'Upfront fees B', width: 'half' })),
  price: createMoneyField({ label: 'Home price A', ...EXAMPLE_PRICE }),
  priceB: makeInherited(createMoneyField({ label: 'Home price B', ...PRICE_OPTIONS })),
  downPayment: createUnitChoiceField({ label: 'Down payment A', ...EXAMPLE_DOWN_PAYMENT }),
  downPaymentB: makeInherited(
    createUnitChoiceField({ label: 'Down payment B', units: PRICE_SHARE_UNITS }),
  ),
};
