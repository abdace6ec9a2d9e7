// The formulas of ISO/TS 19407:2015.
import { createRange } from '@/lib/createRange';
import { Decimal } from '@/lib/number/decimal';

import type { ShoeChart, ShoeSize, ShoeSystem } from './shoeSize';
import { roundSize } from './sizeChart';

/** From 215 to 320 mm. */
const ROW_FOOT_LENGTHS = createRange(22).map((index) => new Decimal(215 + 5 * index));

/** A US size is the UK size plus `usOffset`. */
function createAdultChart(usOffset: number): ShoeChart {
  function convertFootLength(footMillimeters: Decimal): ShoeSize {
    const eu = roundSize(footMillimeters.times('0.15').plus(2), 0.5);
    const uk = roundSize(footMillimeters.times(3).div('25.4').minus(23), 0.5);
    return { footMillimeters, eu, uk, us: uk.plus(usOffset) };
  }

  function getFootLength(system: ShoeSystem, size: Decimal): Decimal {
    if (system === 'eu') return size.minus(2).div('0.15');
    const ukSize = system === 'us' ? size.minus(usOffset) : size;
    return ukSize.plus(23).times('25.4').div(3);
  }

  const rows = ROW_FOOT_LENGTHS.map(convertFootLength);
  return {
    rows,
    convertFootLength,
    getFootLength,
    getSizeRanges: (system) => [{ min: rows[0][system], max: rows[rows.length - 1][system] }],
  };
}

export const MEN_SHOE_CHART = createAdultChart(1);
export const WOMEN_SHOE_CHART = createAdultChart(2);
