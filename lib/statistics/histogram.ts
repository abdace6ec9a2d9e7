import { unscaleInteger } from '@/lib/integers/decimalScale';
import { calculateModulo } from '@/lib/integers/modular';
import type { Decimal } from '@/lib/number/decimal';

/** Counts the values from `start` up to, but not including, `end`. */
export type Bin = { start: Decimal; end: Decimal; count: number };

const ROUND_MULTIPLIERS = [1n, 2n, 5n];

/** Returns the least round width with which `binCount` bins span `range`. */
function findBinWidth(range: bigint, binCount: number): bigint {
  for (let magnitude = 1n; ; magnitude *= 10n) {
    for (const multiplier of ROUND_MULTIPLIERS) {
      const width = multiplier * magnitude;
      if (width * BigInt(binCount) >= range) return width;
    }
  }
}

export function buildHistogram(sortedIntegers: readonly bigint[], scale: number): Bin[] {
  const valueCount = sortedIntegers.length;
  const min = sortedIntegers[0];
  const max = sortedIntegers[valueCount - 1];
  // Two more than Sturges' rule, because rounding the width up removes bins.
  const width = findBinWidth(max - min, Math.ceil(Math.log2(valueCount)) + 3);
  const firstEdge = min - calculateModulo(min, width);

  const bins: Bin[] = [];
  let index = 0;
  for (let start = firstEdge; start <= max; start += width) {
    const end = start + width;
    const startIndex = index;
    while (index < valueCount && sortedIntegers[index] < end) index++;
    bins.push({
      start: unscaleInteger(start, scale),
      end: unscaleInteger(end, scale),
      count: index - startIndex,
    });
  }
  return bins;
}
