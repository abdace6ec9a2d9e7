// `termNumber` counts from 1.

import { addWithoutResidue, Decimal, dropGuardDigits } from '@/lib/number/decimal';

type ArithmeticSequence = { firstTerm: Decimal; difference: Decimal };
type GeometricSequence = { firstTerm: Decimal; ratio: Decimal };

const ONE = new Decimal(1);

export function calculateArithmeticTerm(
  { firstTerm, difference }: ArithmeticSequence,
  termNumber: number,
): Decimal {
  return addWithoutResidue(firstTerm, difference.times(termNumber - 1));
}

export function calculateArithmeticSum(sequence: ArithmeticSequence, termCount: number): Decimal {
  const lastTerm = calculateArithmeticTerm(sequence, termCount);
  return addWithoutResidue(sequence.firstTerm, lastTerm).times(termCount).dividedBy(2);
}

export function calculateGeometricTerm(
  { firstTerm, ratio }: GeometricSequence,
  termNumber: number,
): Decimal {
  return firstTerm.times(ratio.toPower(termNumber - 1));
}

export function hasUnitRatio({ ratio }: GeometricSequence): boolean {
  return dropGuardDigits(ratio).equals(ONE);
}

export function calculateGeometricSum(sequence: GeometricSequence, termCount: number): Decimal {
  const { firstTerm, ratio } = sequence;
  if (hasUnitRatio(sequence)) return firstTerm.times(termCount);
  return firstTerm.times(ONE.minus(ratio.toPower(termCount))).dividedBy(ONE.minus(ratio));
}

/** Returns null when the series diverges. */
export function calculateInfiniteSum({ firstTerm, ratio }: GeometricSequence): Decimal | null {
  if (firstTerm.isZero()) return firstTerm;
  return ratio.abs().lessThan(ONE) ? firstTerm.dividedBy(ONE.minus(ratio)) : null;
}
