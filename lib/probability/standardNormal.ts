import { Decimal, PI } from '@/lib/number/decimal';

import { UNDERFLOW_PROBABILITY, type Probability } from './probability';

const SQRT_TWO_PI = PI.times(2).sqrt();

/** The series loses 12 digits to cancellation here, and the continued fraction gains 35. */
const MAX_SERIES_Z = 7;
const CONTINUED_FRACTION_DEPTH = 60;
/** The tail beyond this z is below 1E−1700. */
const MAX_Z = 90;

/** A central area below this is a rectangle to 24 digits. */
const MAX_RECTANGULAR_AREA = 1e-12;
/** Halley's method triples the digits, so a relative step this small leaves about 24. */
const STEP_TOLERANCE = 1e-9;

export function calculateDensity(z: Decimal): Decimal {
  if (z.abs().greaterThan(MAX_Z)) return UNDERFLOW_PROBABILITY;
  return z.times(z).dividedBy(-2).exp().dividedBy(SQRT_TWO_PI);
}

/** Returns z + z³/3 + z⁵/(3 × 5) + …, which is P(0 ≤ Z ≤ z) ÷ density. */
function sumCentralSeries(z: Decimal): Decimal {
  const square = z.times(z);
  let term = z;
  let sum = z;
  for (let divisor = 3; !term.isZero() && sum.e - term.e < Decimal.precision; divisor += 2) {
    term = term.times(square).dividedBy(divisor);
    sum = sum.plus(term);
  }
  return sum;
}

/** Returns z + 1/(z + 2/(z + …)), which is density ÷ P(Z ≥ z). */
function calculateHazardRate(z: Decimal): Decimal {
  let fraction = z;
  for (let depth = CONTINUED_FRACTION_DEPTH; depth > 0; depth--) {
    fraction = z.plus(Decimal.div(depth, fraction));
  }
  return fraction;
}

/** Returns P(Z ≥ z) for z ≥ 0. */
export function calculateUpperTail(z: Decimal, density = calculateDensity(z)): Decimal {
  return z.lessThan(MAX_SERIES_Z)
    ? Decimal.sub(0.5, density.times(sumCentralSeries(z)))
    : density.dividedBy(calculateHazardRate(z));
}

/** Abramowitz and Stegun, formula 26.2.23. The error is below 4.5E−4. */
function estimateZ(upperTail: number): number {
  const t = Math.sqrt(-2 * Math.log(upperTail));
  return (
    t -
    (2.515517 + t * (0.802853 + t * 0.010328)) /
      (1 + t * (1.432788 + t * (0.189269 + t * 0.001308)))
  );
}

/** Returns the z for which P(−z ≤ Z ≤ z) is `centralArea`, whose complement is at least 1E−300. */
export function findCriticalZ(centralArea: Probability): Decimal {
  if (centralArea.value.lessThan(MAX_RECTANGULAR_AREA)) {
    return centralArea.value.times(SQRT_TWO_PI).dividedBy(2);
  }

  const upperTail = centralArea.complement.dividedBy(2);
  let z = new Decimal(estimateZ(upperTail.toNumber()));
  let step: Decimal;
  do {
    const density = calculateDensity(z);
    const newtonStep = calculateUpperTail(z, density).minus(upperTail).dividedBy(density);
    step = newtonStep.dividedBy(Decimal.sub(1, z.times(newtonStep).dividedBy(2)));
    z = z.plus(step);
  } while (step.abs().greaterThan(z.abs().times(STEP_TOLERANCE)));
  return z;
}
