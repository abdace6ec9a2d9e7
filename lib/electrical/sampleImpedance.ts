import type { Point } from '@/lib/charts/createAxis';
import { createRange } from '@/lib/createRange';

import type { Resonance, RlcCircuit } from './rlcCircuit';

/** `x` is in hertz and `y` in ohms. `frequencyRatio` is `x` over the resonant frequency. */
type ImpedanceSample = Point & { frequencyRatio: number };

const SAMPLES_PER_SIDE = 60;

/** The factor by which the curve extends past each cutoff frequency. */
const CUTOFF_MARGIN = 20;

/** Samples |Z| for drawing, in floating point, most densely around the resonance. */
export function sampleImpedance(circuit: RlcCircuit, resonance: Resonance): ImpedanceSample[] {
  const resistance = circuit.resistance.toNumber();
  const resonantFrequency = resonance.frequency.toNumber();
  const resonantReactance = resonance.angularFrequency.times(circuit.inductance).toNumber();
  const maxRatio = (CUTOFF_MARGIN * resonance.upperCutoff.toNumber()) / resonantFrequency;

  return createRange(2 * SAMPLES_PER_SIDE + 1, -SAMPLES_PER_SIDE).map((offset) => {
    const frequencyRatio = maxRatio ** (Math.sign(offset) * (offset / SAMPLES_PER_SIDE) ** 2);
    const detuning = frequencyRatio - 1 / frequencyRatio;
    const magnitude =
      circuit.topology === 'series'
        ? Math.hypot(resistance, detuning * resonantReactance)
        : 1 / Math.hypot(1 / resistance, detuning / resonantReactance);
    // A logarithmic axis has no 0, so the curve of a lossless circuit has a gap at resonance.
    return {
      frequencyRatio,
      x: frequencyRatio * resonantFrequency,
      y: magnitude > 0 ? magnitude : NaN,
    };
  });
}
