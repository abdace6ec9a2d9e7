import { showWhen, type FieldValues } from '@/components/form/field';
import { createChoiceField } from '@/components/form/fields/choiceField';
import { createMoneyField, createPercentField } from '@/components/form/fields/numberFields';
import { createMode } from '@/components/form/toolMode';
import type { ToolResult } from '@/components/results/toolResult';
import { solveMargin } from '@/lib/finance/pricing/margin';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

const AMOUNT_OPTIONS = { greaterThan: 0, width: 'half' } as const;
const PERCENT_OPTIONS = { min: -1e6, max: 1e6, width: 'half' } as const;

const fields = {
  knownPair: createChoiceField({
    label: 'I know',
    control: 'picker',
    options: [
      { value: 'cost-price', label: 'Cost and price' },
      { value: 'cost-margin', label: 'Cost and margin' },
      { value: 'cost-markup', label: 'Cost and markup' },
      { value: 'price-margin', label: 'Price and margin' },
      { value: 'price-markup', label: 'Price and markup' },
    ],
  }),
  cost: showWhen(
    'knownPair',
    ['cost-price', 'cost-margin', 'cost-markup'],
    createMoneyField({ label: 'Cost', initialValue: '60', ...AMOUNT_OPTIONS }),
  ),
  price: showWhen(
    'knownPair',
    ['cost-price', 'price-margin', 'price-markup'],
    createMoneyField({ label: 'Price', initialValue: '100', ...AMOUNT_OPTIONS }),
  ),
  marginPercent: showWhen(
    'knownPair',
    ['cost-margin', 'price-margin'],
    createPercentField({ label: 'Margin', initialValue: '40', ...PERCENT_OPTIONS }),
  ),
  markupPercent: showWhen(
    'knownPair',
    ['cost-markup', 'price-markup'],
    createPercentField({ label: 'Markup', initialValue: '50', ...PERCENT_OPTIONS }),
  ),
};

const AMOUNT_FORMULAS = {
  'cost-price': 'Profit = price − cost',
  'cost-margin': 'Price = cost ÷ (1 − margin)',
  'cost-markup': 'Price = cost × (1 + markup)',
  'price-margin': 'Cost = price × (1 − margin)',
  'price-markup': 'Cost = price ÷ (1 + markup)',
};

function buildMarginResult(
  values: FieldValues<typeof fields>,
  { formatMoney, formatPercent }: NumberFormatter,
): ToolResult {
  const solution = solveMargin(values);
  const cost = { label: 'Cost', value: formatMoney(solution.cost) };
  const price = { label: 'Price', value: formatMoney(solution.price) };
  const margin = { label: 'Margin', value: formatPercent(solution.marginPercent, 2) };
  const markup = { label: 'Markup', value: formatPercent(solution.markupPercent, 2) };
  const profit = {
    label: solution.profit.lessThan(0) ? 'Loss' : 'Profit',
    value: formatMoney(solution.profit.abs()),
  };
  const solvedAmount = values.cost ? price : cost;
  const [primary, ...tiles] =
    values.knownPair === 'cost-price'
      ? [profit, margin, markup]
      : [solvedAmount, profit, margin, markup];
  const signedProfit = formatMoney(solution.profit);

  return {
    primary,
    tiles,
    formula: `${AMOUNT_FORMULAS[values.knownPair]}\nMargin = profit ÷ price\nMarkup = profit ÷ cost`,
    steps: [
      `Profit = ${price.value} − ${cost.value} = ${signedProfit}`,
      `Margin = ${signedProfit} ÷ ${price.value} = ${margin.value}`,
      `Markup = ${signedProfit} ÷ ${cost.value} = ${markup.value}`,
    ],
    explanation:
      'Amounts are before tax and rounded half up to the cent. The margin and markup shown are those of the rounded amounts, and are negative for a loss.',
  };
}

export const marginMode = createMode({
  id: 'margin',
  label: 'Margin & markup',
  fields,
  buildResult: buildMarginResult,
});
