import { Decimal } from '@/lib/number/decimal';

import { approximateFactorial } from './approximateFactorial';

/** A distribution of counts whose probabilities fall on both sides of `mode`. */
export type DiscreteDistribution = {
  minCount: number;
  maxCount: number;
  mode: number;
  mean: Decimal;
  variance: Decimal;
  /** Returns P(X = count) for a count from `minCount` to `maxCount`. */
  calculateMass: (count: number) => Decimal;
  /** P(X = k + 1) ÷ P(X = k) is numerator × getFactor(k) ÷ (denominator × (k + 1)). */
  massRatio: { numerator: Decimal; denominator: Decimal; getFactor: (count: number) => number };
};

export function createBinomial(
  trialCount: number,
  successProbability: Decimal,
): DiscreteDistribution {
  const failureProbability = Decimal.sub(1, successProbability);
  const mean = successProbability.times(trialCount);
  const trialFactorial = approximateFactorial(trialCount);
  return {
    minCount: failureProbability.isZero() ? trialCount : 0,
    maxCount: successProbability.isZero() ? 0 : trialCount,
    mode: Math.min(trialCount, mean.plus(successProbability).floor().toNumber()),
    mean,
    variance: mean.times(failureProbability),
    calculateMass: (count) =>
      trialFactorial
        .dividedBy(approximateFactorial(count).times(approximateFactorial(trialCount - count)))
        .times(successProbability.pow(count))
        .times(failureProbability.pow(trialCount - count)),
    massRatio: {
      numerator: successProbability,
      denominator: failureProbability,
      getFactor: (count) => trialCount - count,
    },
  };
}

/** `rate` must be positive. */
export function createPoisson(rate: Decimal): DiscreteDistribution {
  const zeroMass = rate.negated().exp();
  // A typed rate keeps all its digits, which can be more than scaleToIntegers accepts.
  const roundedRate = rate.toSignificantDigits(Decimal.precision);
  return {
    minCount: 0,
    maxCount: Infinity,
    mode: rate.floor().toNumber(),
    mean: rate,
    variance: rate,
    calculateMass: (count) =>
      zeroMass.times(rate.pow(count)).dividedBy(approximateFactorial(count)),
    massRatio: { numerator: roundedRate, denominator: new Decimal(1), getFactor: () => 1 },
  };
}
