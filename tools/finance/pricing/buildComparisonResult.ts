import type { ToolResult } from '@/components/results/toolResult';
import {
  compareOffers,
  getUnitPriceDecimals,
  type Offer,
} from '@/lib/finance/pricing/compareOffers';
import type { ReferenceQuantity } from '@/lib/finance/pricing/offerMeasures';
import type { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

/** Returns "Offer 2" or "Offers 1, 2 and 4 tie". */
function formatBestOffers(rowNumbers: readonly number[]): string {
  const lastNumber = rowNumbers[rowNumbers.length - 1];
  return rowNumbers.length === 1
    ? `Offer ${lastNumber}`
    : `Offers ${rowNumbers.slice(0, -1).join(', ')} and ${lastNumber} tie`;
}

export function buildComparisonResult(
  offers: readonly Offer[],
  reference: ReferenceQuantity,
  { formatFixed, formatPercent }: NumberFormatter,
): ToolResult {
  const { pricedOffers, bestUnitPrice, saving } = compareOffers(offers, reference.baseValue);
  const bestRowNumbers = pricedOffers
    .filter(({ isBest }) => isBest)
    .map(({ rowNumber }) => rowNumber);
  const decimals = getUnitPriceDecimals(pricedOffers.map(({ unitPrice }) => unitPrice));
  const createPriceItem = (label: string, unitPrice: Decimal) => ({
    label,
    value: formatFixed(unitPrice, decimals),
    unit: `per ${reference.label}`,
  });

  return {
    primary: { label: 'Best value', value: formatBestOffers(bestRowNumbers) },
    caption: saving
      ? `${formatPercent(saving.percent, 2)} cheaper than offer ${saving.nextOffer.rowNumber}`
      : `Every offer costs the same per ${reference.label}`,
    tiles: [
      createPriceItem('Lowest price', bestUnitPrice),
      ...(saving ? [createPriceItem('You save', saving.amount)] : []),
    ],
    details: pricedOffers.map(({ rowNumber, unitPrice, isBest, excessPercent }) => {
      const remark = isBest ? 'best' : `${formatPercent(excessPercent, 2)} more`;
      return createPriceItem(`Offer ${rowNumber} (${remark})`, unitPrice);
    }),
    formula: 'Unit price = price ÷ quantity',
    explanation:
      'Quantities are converted to one unit and compared before rounding. The saving is against the next cheapest offer.',
  };
}
