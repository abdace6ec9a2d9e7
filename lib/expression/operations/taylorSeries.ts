// decimal.js doubles its precision for sin and cos and takes ten square roots for atan, which
// costs milliseconds on a phone. These series leave their rounding errors to the guard digits.
import { Decimal } from '@/lib/number/decimal';

/** Above this argument, halving the angle is faster than summing more terms. */
const MAX_ARCTANGENT_SERIES_ARGUMENT = 0.15;
/** Within ±π/4, the terms of sin and cos above this degree are below the last guard digit. */
const MAX_SINE_SERIES_DEGREE = 39;

/** Returns 1/n!, −1/(n+2)!, 1/(n+4)!, …, where n is `firstDegree`. */
function buildCoefficients(firstDegree: 0 | 1): Decimal[] {
  let coefficient = new Decimal(1);
  const coefficients = [coefficient];
  for (let degree = firstDegree + 2; degree <= MAX_SINE_SERIES_DEGREE; degree += 2) {
    coefficient = coefficient.dividedBy(-degree * (degree - 1));
    coefficients.push(coefficient);
  }
  return coefficients;
}

const SINE_COEFFICIENTS = buildCoefficients(1);
const COSINE_COEFFICIENTS = buildCoefficients(0);

/** Returns c₀ + c₁x² + c₂x⁴ + … by Horner's method. */
function sumEvenPowers(coefficients: readonly Decimal[], x: Decimal): Decimal {
  const square = x.times(x);
  return coefficients.reduceRight((sum, coefficient) => sum.times(square).plus(coefficient));
}

/** `radians` must be reduced to the range ±π/4. */
export function sumSineSeries(radians: Decimal): Decimal {
  return sumEvenPowers(SINE_COEFFICIENTS, radians).times(radians);
}

/** `radians` must be reduced to the range ±π/4. */
export function sumCosineSeries(radians: Decimal): Decimal {
  return sumEvenPowers(COSINE_COEFFICIENTS, radians);
}

function isSignificant(term: Decimal, sum: Decimal): boolean {
  return !term.isZero() && sum.e - term.e < Decimal.precision;
}

/** Returns the arctangent of any `x` in radians, from x − x³/3 + x⁵/5 − … */
export function sumArctangentSeries(x: Decimal): Decimal {
  if (x.abs().greaterThan(MAX_ARCTANGENT_SERIES_ARGUMENT)) {
    const halfAngleTangent = x.dividedBy(Decimal.hypot(x, 1).plus(1));
    return sumArctangentSeries(halfAngleTangent).times(2);
  }
  const negatedSquare = x.times(x).negated();
  let power = x;
  let sum = x;
  for (let degree = 3; isSignificant(power, sum); degree += 2) {
    power = power.times(negatedSquare);
    sum = sum.plus(power.dividedBy(degree));
  }
  return sum;
}
