import { getMaxExponent } from './polynomial';

/** Bounds the relative rounding error that each term adds to a Taylor coefficient. */
const ERROR_PER_TERM = 4 * Number.EPSILON;

/** Returns the Taylor coefficients at `x` up to degree 4: the k-th derivative ÷ k!. */
function expandPolynomial(coefficients: readonly number[], x: number): number[] {
  // An inner loop over an array takes several times as long on Hermes.
  let [value, slope, quadratic, cubic, quartic] = [0, 0, 0, 0, 0];
  for (let power = Math.min(coefficients.length - 1, getMaxExponent(x) + 4); power >= 0; power--) {
    quartic = quartic * x + cubic;
    cubic = cubic * x + quadratic;
    quadratic = quadratic * x + slope;
    slope = slope * x + value;
    value = value * x + coefficients[power];
  }
  return [value, slope, quadratic, cubic, quartic];
}

/** `sign` is null when it may change within the interval. */
type IntervalBounds = { sign: number | null; isMonotonic: boolean };

/** Returns a function that bounds a polynomial on an interval within 0 to 1, by Taylor's theorem. */
export function createIntervalTest(coefficients: readonly number[]) {
  const magnitudes = coefficients.map(Math.abs);
  const relativeError = coefficients.length * ERROR_PER_TERM;
  const limitsByUpper = new Map<number, number[]>();

  return (lower: number, upper: number): IntervalBounds => {
    const radius = (upper - lower) / 2;
    const terms = expandPolynomial(coefficients, lower + radius);
    // No Taylor coefficient exceeds these up to `upper`: they bound the remainder and the rounding.
    const limits = limitsByUpper.get(upper) ?? expandPolynomial(magnitudes, upper);
    limitsByUpper.set(upper, limits);

    const [value, slope, quadratic, cubic, remainder] = [...terms.slice(0, 4), limits[4]].map(
      (term, degree) => Math.abs(term) * radius ** degree,
    );
    const maxValueChange = slope + quadratic + cubic + remainder + limits[0] * relativeError;
    const maxSlopeChange =
      2 * quadratic + 3 * cubic + 4 * remainder + limits[1] * radius * relativeError;
    return {
      sign: value > maxValueChange ? Math.sign(terms[0]) : null,
      isMonotonic: slope > maxSlopeChange,
    };
  };
}
