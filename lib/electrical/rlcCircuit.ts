import { convertToPolar, type Polar } from '@/lib/complex/polar';
import { InputError } from '@/lib/InputError';
import { Decimal, dropGuardDigits, PI, subtractWithoutResidue } from '@/lib/number/decimal';

export type Topology = 'series' | 'parallel';

/** In ohms, henries and farads. Only `resistance` may be 0. */
export type RlcCircuit = {
  topology: Topology;
  resistance: Decimal;
  inductance: Decimal;
  capacitance: Decimal;
};

export type Damping = 'undamped' | 'underdamped' | 'critical' | 'overdamped';

/** Frequencies are in hertz, except `angularFrequency` in radians per second. */
export type Resonance = {
  frequency: Decimal;
  angularFrequency: Decimal;
  /** Null for a lossless circuit, whose Q is infinite. */
  qualityFactor: Decimal | null;
  bandwidth: Decimal;
  lowerCutoff: Decimal;
  upperCutoff: Decimal;
  dampingRatio: Decimal;
  damping: Damping;
};

const TWO_PI = PI.times(2);

function calculateSquaredDampingRatio({
  topology,
  resistance,
  inductance,
  capacitance,
}: RlcCircuit): Decimal {
  const ratio = resistance.pow(2).times(capacitance).dividedBy(inductance);
  return topology === 'series' ? ratio.dividedBy(4) : Decimal.div(1, ratio.times(4));
}

/** Takes ζ², which needs no square root, so that critical damping is detected exactly. */
function classifyDamping(squaredDampingRatio: Decimal): Damping {
  const rounded = dropGuardDigits(squaredDampingRatio);
  if (rounded.isZero()) return 'undamped';
  if (rounded.equals(1)) return 'critical';
  return rounded.lessThan(1) ? 'underdamped' : 'overdamped';
}

export function calculateResonance(circuit: RlcCircuit): Resonance {
  if (circuit.topology === 'parallel' && circuit.resistance.isZero()) {
    throw new InputError('Enter more than 0: 0 Ω in parallel is a short circuit', 'resistance');
  }
  const angularFrequency = Decimal.div(
    1,
    circuit.inductance.times(circuit.capacitance).squareRoot(),
  );
  const frequency = angularFrequency.dividedBy(TWO_PI);
  const squaredDampingRatio = calculateSquaredDampingRatio(circuit);
  const dampingRatio = squaredDampingRatio.squareRoot();
  const cutoffRatio = squaredDampingRatio.plus(1).squareRoot().plus(dampingRatio);
  return {
    frequency,
    angularFrequency,
    qualityFactor: dampingRatio.isZero() ? null : Decimal.div(1, dampingRatio.times(2)),
    bandwidth: frequency.times(dampingRatio).times(2),
    lowerCutoff: frequency.dividedBy(cutoffRatio),
    upperCutoff: frequency.times(cutoffRatio),
    dampingRatio,
    damping: classifyDamping(squaredDampingRatio),
  };
}

/** Returns the magnitudes of both reactances, in ohms, at `frequency` in hertz. */
export function calculateReactances({ inductance, capacitance }: RlcCircuit, frequency: Decimal) {
  const angularFrequency = frequency.times(TWO_PI);
  return {
    inductive: angularFrequency.times(inductance),
    capacitive: Decimal.div(1, angularFrequency.times(capacitance)),
  };
}

/** The angle is positive when the voltage leads the current. */
export function calculateImpedance(circuit: RlcCircuit, frequency: Decimal): Polar {
  const { inductive, capacitive } = calculateReactances(circuit, frequency);
  if (circuit.topology === 'series') {
    return convertToPolar({
      real: circuit.resistance,
      imaginary: subtractWithoutResidue(inductive, capacitive),
    });
  }
  const admittance = convertToPolar({
    real: Decimal.div(1, circuit.resistance),
    imaginary: subtractWithoutResidue(Decimal.div(1, capacitive), Decimal.div(1, inductive)),
  });
  return {
    modulus: Decimal.div(1, admittance.modulus),
    angleDegrees: admittance.angleDegrees.negated(),
  };
}
