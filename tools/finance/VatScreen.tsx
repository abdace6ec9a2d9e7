import { createMoneyField, createPercentField } from '@/components/form/fields/numberFields';
import { ToolForm } from '@/components/form/ToolForm';
import { createMode } from '@/components/form/toolMode';
import type { ToolScreenProps } from '@/lib/catalog/tool';

import { buildTaxResult } from './pricing/buildTaxResult';

const labels = { net: 'Net', tax: 'VAT', gross: 'Gross' };

const fields = {
  amount: createMoneyField({ label: 'Amount', initialValue: '250' }),
  ratePercent: createPercentField({
    label: 'VAT rate',
    initialValue: '20',
    presets: ['5', '7', '10', '15', '18', '19', '20', '21', '23', '25'],
  }),
};

const modes = [
  createMode({
    id: 'add',
    label: 'Add VAT',
    fields,
    buildResult: (values, formatter) => ({
      ...buildTaxResult({ ...values, basis: 'net', labels }, formatter),
      caption: 'Including VAT',
    }),
  }),
  createMode({
    id: 'remove',
    label: 'Remove VAT',
    fields,
    buildResult: (values, formatter) => ({
      ...buildTaxResult({ ...values, basis: 'gross', labels }, formatter),
      caption: 'Excluding VAT',
    }),
  }),
];

export default function VatScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={modes} />;
}
