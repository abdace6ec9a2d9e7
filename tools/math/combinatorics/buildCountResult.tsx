import type { ResultItem, ToolResult } from '@/components/results/toolResult';
import { estimateProduct } from '@/lib/combinatorics/product';
import type { Factorization } from '@/lib/integers/factorization';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { ExactDigitsCard } from './ExactDigitsCard';

export type CountResult = Pick<ToolResult, 'primary' | 'caption' | 'content' | 'steps'> & {
  tiles: ResultItem[];
};

/** `label` must identify the count, as "52!" does: a new label restarts the exact calculation. */
export function buildCountResult(
  label: string,
  factorization: Factorization,
  buildSteps: (equality: string) => string[],
  { formatInteger, formatNumber }: NumberFormatter,
): CountResult {
  const { value, isExact, digitCount } = estimateProduct(factorization);
  const tiles = [{ label: 'Digits', value: formatInteger(digitCount) }];
  const valueText = isExact ? formatInteger(value) : formatNumber(value);
  const primary = { label, value: valueText };
  if (isExact) return { primary, tiles, steps: buildSteps(`= ${valueText}`) };
  return {
    primary,
    caption: 'The exact value is written out below',
    tiles,
    content: <ExactDigitsCard key={label} factorization={factorization} />,
    steps: buildSteps(`≈ ${valueText}`),
  };
}
