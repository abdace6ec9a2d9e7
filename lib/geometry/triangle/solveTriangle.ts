// The textbook formulas lose every digit on a needle-shaped triangle. These are equivalent forms
// that subtract no nearly equal computed values.

import {
  calculateArctangent,
  calculateCosine,
  calculateSine,
} from '@/lib/expression/operations/trigonometry';
import { InputError } from '@/lib/InputError';
import { Decimal, subtractWithoutResidue, sumDecimals } from '@/lib/number/decimal';
import { replaceItem } from '@/lib/replaceItem';

import { assertInteriorAngle, calculateLeg, isLessThan, subtractSquares } from '../relations';
import { findLongestIndex, type Triangle } from './triangleSolution';

const STRAIGHT_ANGLE = new Decimal(180);
const SIDE_INPUT_NAMES = ['sideA', 'sideB', 'sideC'];

export function solveFromSides(sides: Decimal[]): Triangle {
  // s − a, s − b and s − c, where s is the semiperimeter.
  const tangentLengths = sides.map((side, index) => {
    const others = sides.filter((_, otherIndex) => otherIndex !== index);
    const excess = sumDecimals([Decimal.max(...others), side.negated(), Decimal.min(...others)]);
    if (excess.lte(0)) {
      throw new InputError(
        'This side must be shorter than the other two together',
        SIDE_INPUT_NAMES[index],
      );
    }
    return excess.div(2);
  });
  const semiperimeter = Decimal.sum(...tangentLengths);
  const area = tangentLengths
    .reduce((product, length) => product.times(length), semiperimeter)
    .sqrt();
  const inradius = area.div(semiperimeter);

  // The largest angle is the remainder, which saves an arctangent.
  const longestIndex = findLongestIndex(sides);
  const angles = tangentLengths.map((length, index) =>
    index === longestIndex
      ? new Decimal(0)
      : calculateArctangent(inradius.div(length), 'deg').times(2),
  );
  const largestAngle = STRAIGHT_ANGLE.minus(Decimal.sum(...angles));
  return { sides, angles: replaceItem(angles, longestIndex, largestAngle), area };
}

export function solveFromIncludedAngle(sideA: Decimal, sideB: Decimal, angleC: Decimal): Triangle {
  assertInteriorAngle(angleC, 'angleC');
  const shortSide = Decimal.min(sideA, sideB);
  const longSide = Decimal.max(sideA, sideB);
  const height = shortSide.times(calculateSine(angleC, 'deg'));
  const versine = calculateSine(angleC.div(2), 'deg').pow(2).times(2);
  // longSide − shortSide × cos C: the projection of side c on the long side.
  const projection = subtractWithoutResidue(longSide, shortSide).plus(shortSide.times(versine));
  const smallAngle = calculateArctangent(height.div(projection), 'deg');
  const largeAngle = STRAIGHT_ANGLE.minus(angleC).minus(smallAngle);
  return {
    sides: [sideA, sideB, Decimal.hypot(height, projection)],
    angles: sideA.lt(sideB) ? [smallAngle, largeAngle, angleC] : [largeAngle, smallAngle, angleC],
    area: longSide.times(height).div(2),
  };
}

/** `knownSide` is side a, b or c for a `sideIndex` of 0, 1 or 2. */
export function solveFromAngles(
  angleA: Decimal,
  angleB: Decimal,
  knownSide: Decimal,
  sideIndex: number,
): Triangle {
  assertInteriorAngle(angleA, 'angleA');
  const angleC = subtractWithoutResidue(
    STRAIGHT_ANGLE.minus(Decimal.max(angleA, angleB)),
    Decimal.min(angleA, angleB),
  );
  if (angleC.lte(0)) {
    throw new InputError('Angles A and B must add up to less than 180° (π rad)', 'angleB');
  }
  // sin C = sin(A + B), and the smaller argument has more correct digits.
  const sines = [angleA, angleB, Decimal.min(angleC, angleA.plus(angleB))].map((angle) =>
    calculateSine(angle, 'deg'),
  );
  const sides = sines.map((sine) => knownSide.times(sine).div(sines[sideIndex]));
  return {
    sides,
    angles: [angleA, angleB, angleC],
    area: sides[0].times(sides[1]).times(sines[2]).div(2),
  };
}

/** Returns one triangle, or two with the acute angle B first. */
export function solveFromOppositeAngle(
  sideA: Decimal,
  sideB: Decimal,
  angleA: Decimal,
  formatLength: (length: Decimal) => string,
): Triangle[] {
  assertInteriorAngle(angleA, 'angleA');
  const isAcute = isLessThan(angleA, 90);
  if (!isAcute && !isLessThan(sideB, sideA)) {
    throw new InputError(
      'No triangle: side a must be longer than side b when angle A is 90° or more',
      'sideA',
    );
  }
  const height = sideB.times(calculateSine(angleA, 'deg'));
  if (isLessThan(sideA, height)) {
    throw new InputError(
      `No triangle: side a is shorter than the height b × sin A (${formatLength(height)})`,
      'sideA',
    );
  }

  // Side c is the sum or the difference of the projections of sides b and a on it.
  const isSideAShorter = isLessThan(sideA, sideB);
  const squareDifference = subtractSquares(sideA, sideB);
  const projectionB = sideB.times(calculateCosine(angleA, 'deg')).abs();
  const projectionA = isSideAShorter
    ? calculateLeg(sideA, height)
    : squareDifference.plus(projectionB.pow(2)).sqrt();
  const sum = projectionA.plus(projectionB);
  const difference = squareDifference.abs().div(sum);
  const acuteAngleB = projectionA.isZero()
    ? new Decimal(90)
    : calculateArctangent(height.div(projectionA), 'deg');

  const createTriangle = (sideC: Decimal, angleB: Decimal, angleC: Decimal): Triangle => ({
    sides: [sideA, sideB, sideC],
    angles: [angleA, angleB, angleC],
    area: sideC.times(height).div(2),
  });
  const first = createTriangle(
    isAcute ? sum : difference,
    acuteAngleB,
    STRAIGHT_ANGLE.minus(angleA).minus(acuteAngleB),
  );
  if (!isSideAShorter || projectionA.isZero()) return [first];
  return [
    first,
    createTriangle(difference, STRAIGHT_ANGLE.minus(acuteAngleB), acuteAngleB.minus(angleA)),
  ];
}
