import { RatesCard } from '@/components/converter/RatesCard';
import type { ToolResult } from '@/components/results/toolResult';
import { hasRate } from '@/lib/currency/convertCurrency';
import { formatAmount } from '@/lib/currency/formatCurrency';
import type { RateSet } from '@/lib/currency/rateSet';
import {
  calculateEquivalentIncome,
  compareWithMarketRate,
  type IncomeComparison,
} from '@/lib/finance/purchasingPower';
import type { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

function formatPriceDifference(percent: Decimal, { formatPercent }: NumberFormatter): string {
  if (percent.abs().lessThan(1)) return 'About the same';
  return `${formatPercent(percent.abs(), 0)} ${percent.lessThan(0) ? 'lower' : 'higher'}`;
}

function buildMarketBlocks(
  comparison: IncomeComparison,
  rateSet: RateSet,
  formatter: NumberFormatter,
): Pick<ToolResult, 'tiles' | 'notes'> {
  const sourceCode = comparison.source.currencyCode;
  const targetCode = comparison.target.currencyCode;
  const missingCode = [sourceCode, targetCode].find((code) => !hasRate(rateSet, code));
  if (missingCode) {
    return {
      notes: [`No market rate for ${missingCode}. Refresh rates to compare with it.`],
    };
  }

  const { marketIncome, priceDifferencePercent } = compareWithMarketRate(comparison, rateSet);
  return {
    tiles: [
      {
        label: 'At the market rate',
        value: formatAmount(marketIncome, targetCode, formatter),
        unit: targetCode,
      },
      { label: 'Prices there', value: formatPriceDifference(priceDifferencePercent, formatter) },
    ],
  };
}

export function buildPurchasingPowerResult(
  comparison: IncomeComparison,
  rateSet: RateSet,
  formatter: NumberFormatter,
): ToolResult {
  const { income, source, target } = comparison;
  const { formatExact } = formatter;
  const equivalentText = formatAmount(
    calculateEquivalentIncome(comparison),
    target.currencyCode,
    formatter,
  );
  const factorDetails = [...new Set([source, target])].map(
    ({ name, year, factor, currencyCode }) => ({
      label: `${name} PPP, ${year}`,
      value: formatExact(factor),
      unit: currencyCode,
    }),
  );

  return {
    primary: { label: 'Equivalent income', value: equivalentText, unit: target.currencyCode },
    caption: `${formatExact(income)} ${source.currencyCode}, ${source.name} → ${target.name}`,
    ...buildMarketBlocks(comparison, rateSet, formatter),
    details: [...factorDetails, { label: 'PPP source', value: 'World Bank, CC BY 4.0' }],
    content: (
      <RatesCard fromCode={source.currencyCode} toCode={target.currencyCode} rateSet={rateSet} />
    ),
    formula: 'Equivalent = income × PPP there ÷ PPP at home',
    steps: [
      `${formatExact(income)} × ${formatExact(target.factor)} ÷ ${formatExact(source.factor)} = ${equivalentText} ${target.currencyCode}`,
    ],
    explanation:
      'Purchasing power parity (PPP) is the local money that buys what 1 dollar buys in the United States. It is an average for a whole economy, so your city, income tax and spending can differ. The figures are from the World Bank’s International Comparison Program, and are not adjusted for inflation since their year.',
  };
}
