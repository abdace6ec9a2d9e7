import { unscaleInteger } from '@/lib/integers/decimalScale';
import { addWithoutResidue, type Decimal } from '@/lib/number/decimal';

import { buildHistogram } from './histogram';
import { scaleToIntegers, sumDeviationProducts } from './scaledIntegers';

function compareIntegers(left: bigint, right: bigint): number {
  if (left < right) return -1;
  return left > right ? 1 : 0;
}

/** Interpolates as QUARTILE.INC does. Quartile 0 is the minimum and quartile 4 the maximum. */
function calculateQuartile(sortedIntegers: readonly bigint[], scale: number, quartile: number) {
  const position = ((sortedIntegers.length - 1) * quartile) / 4;
  const lower = unscaleInteger(sortedIntegers[Math.floor(position)], scale);
  const upper = unscaleInteger(sortedIntegers[Math.ceil(position)], scale);
  const upperWeight = position % 1;
  return addWithoutResidue(lower.times(1 - upperWeight), upper.times(upperWeight));
}

/** Returns the most frequent values, or none when there are several values and none repeats. */
function findModes(sortedIntegers: readonly bigint[]): { modes: bigint[]; frequency: number } {
  let modes: bigint[] = [];
  let frequency = 0;
  let runLength = 0;
  sortedIntegers.forEach((integer, index) => {
    runLength = integer === sortedIntegers[index - 1] ? runLength + 1 : 1;
    if (runLength > frequency) {
      frequency = runLength;
      modes = [];
    }
    if (runLength === frequency) modes.push(integer);
  });
  return { modes: frequency === 1 && modes.length > 1 ? [] : modes, frequency };
}

function calculateSpread(squaredDeviationSum: Decimal, divisor: number) {
  const variance = squaredDeviationSum.dividedBy(divisor);
  return { variance, standardDeviation: variance.sqrt() };
}

/** `values` must not be empty. */
export function summarizeValues(values: readonly Decimal[]) {
  const list = scaleToIntegers(values);
  const { integers, sum, scale } = list;
  integers.sort(compareIntegers);

  const count = integers.length;
  const squaredDeviationSum = sumDeviationProducts(list, list);
  const [min, firstQuartile, median, thirdQuartile, max] = [0, 1, 2, 3, 4].map((quartile) =>
    calculateQuartile(integers, scale, quartile),
  );
  const { modes, frequency } = findModes(integers);

  return {
    count,
    sum,
    mean: sum.dividedBy(count),
    min,
    firstQuartile,
    median,
    thirdQuartile,
    max,
    range: max.minus(min),
    interquartileRange: thirdQuartile.minus(firstQuartile),
    modes: modes.map((mode) => unscaleInteger(mode, scale)),
    modeFrequency: frequency,
    squaredDeviationSum,
    population: calculateSpread(squaredDeviationSum, count),
    sample: count > 1 ? calculateSpread(squaredDeviationSum, count - 1) : null,
    bins: buildHistogram(integers, scale),
  };
}

export type Summary = ReturnType<typeof summarizeValues>;
