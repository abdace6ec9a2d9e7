import type { Decimal } from '@/lib/number/decimal';

export type ShoeSystem = 'eu' | 'uk' | 'us';

export type ShoeSize = Record<ShoeSystem | 'footMillimeters', Decimal>;

export type ShoeChart = {
  /** In ascending order. */
  rows: readonly ShoeSize[];
  /** `footMillimeters` must lie within the rows. */
  convertFootLength: (footMillimeters: Decimal) => ShoeSize;
  /** `size` must lie within one of the ranges of `getSizeRanges`. */
  getFootLength: (system: ShoeSystem, size: Decimal) => Decimal;
  /** Returns one range, or two where the numbering restarts. */
  getSizeRanges: (system: ShoeSystem) => { min: Decimal; max: Decimal }[];
};

/** A size that the chart lists gives its row, so that converting back returns the input. */
export function convertShoeSize(chart: ShoeChart, system: ShoeSystem, size: Decimal): ShoeSize {
  const listedRow = chart.rows.find((row) => row[system].equals(size));
  return listedRow ?? chart.convertFootLength(chart.getFootLength(system, size));
}
