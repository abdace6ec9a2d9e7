import { calculatePercentRatio } from '@/lib/arithmetic/percentage';
import { InputError } from '@/lib/InputError';
import {
  Decimal,
  dropGuardDigits,
  subtractWithoutResidue,
  sumDecimals,
} from '@/lib/number/decimal';

export type WeightedValue = { value: Decimal; weight: Decimal };

const MAX_SCORE = 100;
const DEFAULT_COURSE_WEIGHT = new Decimal(100);

/** Weights must not be negative. */
export function calculateWeightedAverage(rows: readonly WeightedValue[]) {
  const totalWeight = sumDecimals(rows.map(({ weight }) => weight));
  if (totalWeight.isZero()) throw new InputError('At least one weight must be more than 0');
  const weightedSum = sumDecimals(rows.map(({ value, weight }) => value.times(weight)));
  return {
    average: weightedSum.dividedBy(totalWeight),
    unweightedAverage: sumDecimals(rows.map(({ value }) => value)).dividedBy(rows.length),
    weightedSum,
    totalWeight,
  };
}

type TargetInput = {
  scores: readonly WeightedValue[];
  targetGrade: Decimal;
  /** Null for the weight that `scores` leave of 100. */
  remainingWeight: Decimal | null;
};

function classifyScore(requiredScore: Decimal): 'secured' | 'reachable' | 'unreachable' {
  if (requiredScore.lessThanOrEqualTo(0)) return 'secured';
  return dropGuardDigits(requiredScore).greaterThan(MAX_SCORE) ? 'unreachable' : 'reachable';
}

/** Returns the score on the remaining work that makes the weighted average equal `targetGrade`. */
export function calculateRequiredScore(input: TargetInput) {
  const { average, weightedSum, totalWeight } = calculateWeightedAverage(input.scores);
  const remainingWeight =
    input.remainingWeight ?? subtractWithoutResidue(DEFAULT_COURSE_WEIGHT, totalWeight);
  if (remainingWeight.lessThanOrEqualTo(0)) {
    throw new InputError(
      'The weights already reach 100. Enter the weight that is left.',
      'remainingWeight',
    );
  }

  const courseWeight = totalWeight.plus(remainingWeight);
  const missingSum = subtractWithoutResidue(input.targetGrade.times(courseWeight), weightedSum);
  const requiredScore = missingSum.dividedBy(remainingWeight);
  return {
    requiredScore,
    status: classifyScore(requiredScore),
    currentAverage: average,
    minGrade: weightedSum.dividedBy(courseWeight),
    maxGrade: weightedSum.plus(remainingWeight.times(MAX_SCORE)).dividedBy(courseWeight),
    weightedSum,
    remainingWeight,
    remainingPercent: calculatePercentRatio(remainingWeight, courseWeight),
    courseWeight,
  };
}
