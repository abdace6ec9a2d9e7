import { makeOptional } from '@/components/form/field';
import { createMoneyField, createPercentField } from '@/components/form/fields/numberFields';
import { createUnitChoiceField } from '@/components/form/fields/unitChoiceField';
import { ToolForm } from '@/components/form/ToolForm';
import { createMode } from '@/components/form/toolMode';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { MAX_MONEY_AMOUNT } from '@/lib/finance/money';
import {
  applyDiscounts,
  findOriginalPrice,
  type Discount,
  type Saving,
} from '@/lib/finance/pricing/discount';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

const DISCOUNT_UNITS = [
  { value: 'percent', label: 'Percent off', symbol: '% off', kind: 'percent', min: 0, max: 100 },
  {
    value: 'amount',
    label: 'Amount off',
    symbol: 'Amount off',
    kind: 'money',
    min: 0,
    max: MAX_MONEY_AMOUNT,
  },
] as const;

const discountField = createUnitChoiceField({
  label: 'Discount',
  units: DISCOUNT_UNITS,
  initialValue: '25',
  presets: { percent: ['10', '20', '25', '30', '50'] },
});

function formatDiscount({ value, unitId }: Discount, formatter: NumberFormatter): string {
  return unitId === 'percent' ? `${formatter.formatExact(value)}%` : formatter.formatMoney(value);
}

function createSavingTiles({ saving, savingPercent }: Saving, formatter: NumberFormatter) {
  return [
    { label: 'You save', value: formatter.formatMoney(saving) },
    { label: 'Total off', value: formatter.formatPercent(savingPercent, 2) },
  ];
}

const finalPriceMode = createMode({
  id: 'final-price',
  label: 'Final price',
  fields: {
    price: createMoneyField({ label: 'Price', initialValue: '80', greaterThan: 0 }),
    discount: discountField,
    secondDiscount: makeOptional(
      createUnitChoiceField({ label: 'Second discount', units: DISCOUNT_UNITS }),
    ),
    taxRatePercent: makeOptional(createPercentField({ label: 'Tax rate' })),
  },
  buildResult(values, formatter) {
    const { price, discount, secondDiscount, taxRatePercent } = values;
    const { formatMoney, formatExact } = formatter;
    const { firstSalePrice, salePrice, tax, finalPrice, ...saving } = applyDiscounts(values);
    const tiles = createSavingTiles(saving, formatter);
    const steps = [
      `${formatMoney(price)} − ${formatDiscount(discount, formatter)} = ${formatMoney(firstSalePrice)}`,
    ];
    if (secondDiscount) {
      steps.push(
        `${formatMoney(firstSalePrice)} − ${formatDiscount(secondDiscount, formatter)} = ${formatMoney(salePrice)}`,
      );
    }
    if (taxRatePercent) {
      tiles.push({ label: 'Tax', value: formatMoney(tax) });
      steps.push(
        `${formatMoney(salePrice)} + ${formatExact(taxRatePercent)}% tax = ${formatMoney(finalPrice)}`,
      );
    }
    return {
      primary: { label: 'You pay', value: formatMoney(finalPrice) },
      tiles,
      formula: 'You pay = price − discounts + tax',
      steps,
      explanation:
        'The second discount comes off the already reduced price, and tax is charged on what is left. Each discount and the tax are rounded half up to the cent. The saving is before tax.',
    };
  },
});

const originalPriceMode = createMode({
  id: 'original-price',
  label: 'Original price',
  fields: {
    salePrice: createMoneyField({ label: 'Sale price', initialValue: '60', greaterThan: 0 }),
    discount: discountField,
  },
  buildResult({ salePrice, discount }, formatter) {
    const { formatMoney } = formatter;
    const { price, ...saving } = findOriginalPrice(salePrice, discount);
    const formatOperation = (operand: string) =>
      discount.unitId === 'percent' ? `÷ (1 − ${operand})` : `+ ${operand}`;
    return {
      primary: { label: 'Original price', value: formatMoney(price) },
      tiles: createSavingTiles(saving, formatter),
      formula: `Original = sale price ${formatOperation('discount')}`,
      steps: [
        `${formatMoney(salePrice)} ${formatOperation(formatDiscount(discount, formatter))} = ${formatMoney(price)}`,
      ],
      explanation:
        'The result is rounded half up to the cent. The sale price was rounded too, so the price on the tag can differ slightly.',
    };
  },
});

const modes = [finalPriceMode, originalPriceMode];

export default function DiscountScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={modes} />;
}
