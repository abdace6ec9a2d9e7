import { createRange } from '@/lib/createRange';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

const MAX_WRITTEN_FACTORS = 6;

/** Writes `factorCount` factors that descend from `firstFactor`: "20 × 19 × 18 × … × 1". */
export function formatFallingProduct(
  firstFactor: number,
  factorCount: number,
  { formatInteger }: NumberFormatter,
): string {
  if (factorCount === 0) return '1';
  const formatFactor = (index: number) => formatInteger(firstFactor - index);
  const factors =
    factorCount <= MAX_WRITTEN_FACTORS
      ? createRange(factorCount).map(formatFactor)
      : [...createRange(3).map(formatFactor), '…', formatFactor(factorCount - 1)];
  return factors.join(' × ');
}
