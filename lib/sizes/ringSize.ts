// Lengths are inner measurements in millimeters.
import { createRange } from '@/lib/createRange';
import { Decimal, PI } from '@/lib/number/decimal';

import { roundSize } from './sizeChart';

/** `uk` and `japan` are null for a ring that the system has no size for. */
export type RingSize = {
  diameter: Decimal;
  circumference: Decimal;
  us: Decimal;
  uk: string | null;
  iso: Decimal;
  japan: Decimal | null;
};

export const US_SIZE_RANGE = { min: 0, max: 16 };
export const JAPAN_SIZE_RANGE = { min: 1, max: 30 };

/** A, A½, B and so on to Z½. */
export const UK_RING_SIZES = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'].flatMap((letter) => [
  letter,
  `${letter}½`,
]);

const US_SIZE_0_DIAMETER = '11.63';
const US_DIAMETER_STEP = '0.8128';
const UK_SIZE_A_CIRCUMFERENCE = '37.5';
const UK_HALF_SIZE_STEP = '0.625';
const JAPAN_SIZE_1_DIAMETER = 13;
const JAPAN_SIZES_PER_MILLIMETER = 3;

function findUkSize(circumference: Decimal): string | null {
  const index = roundSize(circumference.minus(UK_SIZE_A_CIRCUMFERENCE).div(UK_HALF_SIZE_STEP), 1);
  return UK_RING_SIZES[index.toNumber()] ?? null;
}

function findJapanSize(diameter: Decimal): Decimal | null {
  const size = roundSize(
    diameter.minus(JAPAN_SIZE_1_DIAMETER).times(JAPAN_SIZES_PER_MILLIMETER).plus(1),
    1,
  );
  return size.lessThan(JAPAN_SIZE_RANGE.min) || size.greaterThan(JAPAN_SIZE_RANGE.max)
    ? null
    : size;
}

export function convertDiameter(diameter: Decimal): RingSize {
  const circumference = diameter.times(PI);
  return {
    diameter,
    circumference,
    us: roundSize(diameter.minus(US_SIZE_0_DIAMETER).div(US_DIAMETER_STEP), 0.25),
    uk: findUkSize(circumference),
    iso: roundSize(circumference, 1),
    japan: findJapanSize(diameter),
  };
}

/** Also converts an ISO size, which is the circumference. */
export function convertCircumference(circumference: Decimal): RingSize {
  return { ...convertDiameter(circumference.div(PI)), circumference };
}

export function convertUsSize(size: Decimal): RingSize {
  return convertDiameter(size.times(US_DIAMETER_STEP).plus(US_SIZE_0_DIAMETER));
}

/** `size` must be one of UK_RING_SIZES. */
export function convertUkSize(size: string): RingSize {
  return convertCircumference(
    Decimal.mul(UK_RING_SIZES.indexOf(size), UK_HALF_SIZE_STEP).plus(UK_SIZE_A_CIRCUMFERENCE),
  );
}

export function convertJapanSize(size: Decimal): RingSize {
  return convertDiameter(size.minus(1).div(JAPAN_SIZES_PER_MILLIMETER).plus(JAPAN_SIZE_1_DIAMETER));
}

/** One row for each US half size. */
export const RING_CHART_ROWS = createRange(2 * US_SIZE_RANGE.max + 1).map((index) =>
  convertUsSize(Decimal.div(index, 2)),
);
