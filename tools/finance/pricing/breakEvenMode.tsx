import { createMoneyField } from '@/components/form/fields/numberFields';
import { createMode } from '@/components/form/toolMode';
import { calculateBreakEven } from '@/lib/finance/pricing/breakEven';

import { BreakEvenChart } from './BreakEvenChart';

export const breakEvenMode = createMode({
  id: 'break-even',
  label: 'Break-even',
  fields: {
    fixedCosts: createMoneyField({ label: 'Fixed costs', initialValue: '5000' }),
    cost: createMoneyField({ label: 'Cost per unit', initialValue: '60', width: 'half' }),
    price: createMoneyField({ label: 'Price per unit', initialValue: '100', width: 'half' }),
  },
  buildResult(input, { formatMoney, formatInteger }) {
    const { unitCount, unitProfit, revenue } = calculateBreakEven(input);
    return {
      primary: { label: 'Units to break even', value: formatInteger(unitCount) },
      tiles: [
        { label: 'Revenue', value: formatMoney(revenue) },
        { label: 'Profit per unit', value: formatMoney(unitProfit) },
      ],
      content: <BreakEvenChart input={input} breakEvenCount={unitCount} />,
      formula: 'Units = fixed costs ÷ (price − cost)',
      steps: [
        `${formatMoney(input.price)} − ${formatMoney(input.cost)} = ${formatMoney(unitProfit)}`,
        `${formatMoney(input.fixedCosts)} ÷ ${formatMoney(unitProfit)}, rounded up = ${formatInteger(unitCount)}`,
      ],
      explanation:
        'Fixed costs, such as rent, stay the same however much you sell. The result is the smallest whole number of units that makes no loss. All amounts are before tax.',
    };
  },
});
