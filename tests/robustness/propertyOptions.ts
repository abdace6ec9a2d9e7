import fc from 'fast-check';

import type { DisplayOptions } from '@/lib/number/formatDecimal';

const SEED = Number(process.env.ROBUSTNESS_SEED ?? 1);
const RUN_MULTIPLIER = Number(process.env.ROBUSTNESS_MULTIPLIER ?? 1);

/** Returns fast-check parameters. The two environment variables above widen a manual run. */
export function getRunParameters(runCount: number) {
  return { seed: SEED, numRuns: runCount * RUN_MULTIPLIER, unbiased: true };
}

export const DEFAULT_DISPLAY_OPTIONS: DisplayOptions = { numberFormat: 'dot', decimals: 10 };

export const displayOptionsArbitrary: fc.Arbitrary<DisplayOptions> = fc.record({
  numberFormat: fc.constantFrom('dot', 'comma'),
  decimals: fc.constantFrom(0, 12),
});
