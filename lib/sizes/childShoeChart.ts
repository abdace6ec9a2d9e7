import { Decimal } from '@/lib/number/decimal';

import type { ShoeChart, ShoeSize, ShoeSystem } from './shoeSize';
import { roundSize } from './sizeChart';

/** UK and US numbering restarts at 1 after 13.5. */
const LAST_SIZE_BEFORE_RESTART = new Decimal(13.5);
const RESTART_OFFSET = 13;

/** From ISO/TS 19407:2015. UK and US sizes count on past the restart here, so 14 is size 1. */
const CONTINUOUS_ROWS = [
  [123, 20, 4, 4.5],
  [130, 21, 5, 5.5],
  [138, 22.5, 6, 6.5],
  [142, 23, 6.5, 7],
  [146, 23.5, 7, 7.5],
  [154, 25, 8, 8.5],
  [160, 26, 9, 9.5],
  [166, 27, 9.5, 10],
  [169, 27.5, 10, 10.5],
  [173, 28, 10.5, 11],
  [176, 28.5, 11, 11.5],
  [179, 29, 11.5, 12],
  [185, 30, 12, 12.5],
  [192, 31, 13, 13.5],
  [195, 31.5, 13.5, 14],
  [200, 32.5, 14, 14.5],
  [204, 33, 14.5, 15],
  [210, 34, 15, 15.5],
].map((cells): ShoeSize => {
  const [footMillimeters, eu, uk, us] = cells.map((cell) => new Decimal(cell));
  return { footMillimeters, eu, uk, us };
});

const FIRST_ROW = CONTINUOUS_ROWS[0];
const LAST_ROW = CONTINUOUS_ROWS[CONTINUOUS_ROWS.length - 1];

function interpolateColumn(value: Decimal, from: keyof ShoeSize, to: keyof ShoeSize): Decimal {
  const upper = CONTINUOUS_ROWS.slice(1).find((row) => row[from].greaterThan(value)) ?? LAST_ROW;
  const lower = CONTINUOUS_ROWS[CONTINUOUS_ROWS.indexOf(upper) - 1];
  const ratio = value.minus(lower[from]).div(upper[from].minus(lower[from]));
  return lower[to].plus(upper[to].minus(lower[to]).times(ratio));
}

function applyRestart(size: Decimal): Decimal {
  return size.greaterThan(LAST_SIZE_BEFORE_RESTART) ? size.minus(RESTART_OFFSET) : size;
}

function convertFootLength(footMillimeters: Decimal): ShoeSize {
  const getSize = (system: ShoeSystem) =>
    roundSize(interpolateColumn(footMillimeters, 'footMillimeters', system), 0.5);
  return {
    footMillimeters,
    eu: getSize('eu'),
    uk: applyRestart(getSize('uk')),
    us: applyRestart(getSize('us')),
  };
}

export const CHILD_SHOE_CHART: ShoeChart = {
  rows: CONTINUOUS_ROWS.map(({ footMillimeters }) => convertFootLength(footMillimeters)),
  convertFootLength,

  getFootLength(system, size) {
    const isAfterRestart = size.lessThan(FIRST_ROW[system]);
    const continuousSize = isAfterRestart ? size.plus(RESTART_OFFSET) : size;
    return interpolateColumn(continuousSize, system, 'footMillimeters');
  },

  getSizeRanges(system) {
    if (system === 'eu') return [{ min: FIRST_ROW.eu, max: LAST_ROW.eu }];
    return [
      { min: FIRST_ROW[system], max: LAST_SIZE_BEFORE_RESTART },
      { min: new Decimal(1), max: applyRestart(LAST_ROW[system]) },
    ];
  },
};
