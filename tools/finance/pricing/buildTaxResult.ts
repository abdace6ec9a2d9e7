import type { ToolResult } from '@/components/results/toolResult';
import { calculateTax, type TaxBasis, type TaxBreakdown } from '@/lib/finance/pricing/tax';
import type { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

type TaxResultInput = {
  amount: Decimal;
  ratePercent: Decimal;
  basis: TaxBasis;
  /** The tool's words for the three amounts. */
  labels: Record<keyof TaxBreakdown, string>;
};

/** Adds tax to a net `amount`, or removes it from a gross one. */
export function buildTaxResult(
  { amount, ratePercent, basis, labels }: TaxResultInput,
  { formatMoney, formatExact }: NumberFormatter,
): ToolResult {
  const breakdown = calculateTax(amount, ratePercent, basis);
  const net = { label: labels.net, value: formatMoney(breakdown.net) };
  const tax = { label: labels.tax, value: formatMoney(breakdown.tax) };
  const gross = { label: labels.gross, value: formatMoney(breakdown.gross) };
  const rateText = `${formatExact(ratePercent)}%`;

  if (basis === 'net') {
    return {
      primary: gross,
      tiles: [net, tax],
      formula: `${tax.label} = ${net.label} × Rate\n${gross.label} = ${net.label} + ${tax.label}`,
      steps: [
        `${net.value} × ${rateText} = ${tax.value}`,
        `${net.value} + ${tax.value} = ${gross.value}`,
      ],
      explanation:
        'The tax is charged on the whole amount and rounded half up to the cent. A receipt that rounds the tax of each item can differ by a few cents.',
    };
  }
  return {
    primary: net,
    tiles: [tax, gross],
    formula: `${net.label} = ${gross.label} ÷ (1 + Rate)\n${tax.label} = ${gross.label} − ${net.label}`,
    steps: [
      `${gross.value} ÷ (1 + ${rateText}) = ${net.value}`,
      `${gross.value} − ${net.value} = ${tax.value}`,
    ],
    explanation:
      'The rate applies to the amount before tax, which is rounded half up to the cent. The tax is the rest, so the two add up exactly.',
  };
}
