import type { DiscreteDistribution } from './discreteDistributions';

const MAX_SAMPLE_COUNT = 60;
const DEVIATION_COUNT = 4;

/** Returns every `step`-th count around the mode with its probability, in floating point for a chart. */
export function sampleMasses({
  minCount,
  maxCount,
  mode,
  variance,
  massRatio,
}: DiscreteDistribution) {
  const radius = Math.ceil(DEVIATION_COUNT * Math.sqrt(variance.toNumber())) + 1;
  const firstCount = Math.max(minCount, mode - radius);
  const lastCount = Math.min(maxCount, mode + radius);
  const step = Math.ceil((lastCount - firstCount + 1) / MAX_SAMPLE_COUNT);
  const ratio = massRatio.numerator.toNumber() / massRatio.denominator.toNumber();

  const weights: number[] = [];
  let totalWeight = 0;
  let weight = 1;
  for (let count = firstCount; count <= lastCount; count++) {
    if ((count - firstCount) % step === 0) weights.push(weight);
    totalWeight += weight;
    weight *= (ratio * massRatio.getFactor(count)) / (count + 1);
  }

  const samples = weights.map((sampleWeight, index) => ({
    count: firstCount + index * step,
    mass: sampleWeight / totalWeight,
  }));
  return { samples, step };
}
