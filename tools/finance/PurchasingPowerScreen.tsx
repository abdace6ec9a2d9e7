import { mapField } from '@/components/form/field';
import { createChoiceField } from '@/components/form/fields/choiceField';
import { createNumberField } from '@/components/form/fields/numberFields';
import { ToolForm } from '@/components/form/ToolForm';
import { useRateSet } from '@/hooks/useRateSet';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { getCurrency } from '@/lib/currency/currencies';
import { MAX_MONEY_AMOUNT } from '@/lib/finance/money';
import { COUNTRIES, getCountry } from '@/lib/finance/purchasingPower';
import { COUNTRY_ALIASES } from '@/lib/text/countryAliases';

import { buildPurchasingPowerResult } from './pricing/buildPurchasingPowerResult';

const COUNTRY_OPTIONS = COUNTRIES.map(({ code, name, currencyCode }) => ({
  value: code,
  label: name,
  description: `${getCurrency(currencyCode).name} (${currencyCode})`,
  keywords: [code, ...(COUNTRY_ALIASES[code] ?? [])],
}));

function createCountryField(label: string, initialValue: string) {
  return mapField(
    createChoiceField({ label, initialValue, options: COUNTRY_OPTIONS, control: 'picker' }),
    getCountry,
  );
}

const fields = {
  // A money field rounds to two decimals, and some currencies have three.
  income: createNumberField({
    label: 'Income',
    initialValue: '50000',
    greaterThan: 0,
    max: MAX_MONEY_AMOUNT,
  }),
  source: createCountryField('Home country', 'US'),
  target: createCountryField('Compare with', 'IN'),
};

export default function PurchasingPowerScreen({ tool }: ToolScreenProps) {
  const rateSet = useRateSet();
  return (
    <ToolForm
      tool={tool}
      fields={fields}
      buildResult={(values, formatter) => buildPurchasingPowerResult(values, rateSet, formatter)}
    />
  );
}
