const MIN_DIGIT_COUNT = 6;
const SHORT_DECIMAL_COUNT = 6;
const RESIDUE_TOLERANCE = 1e-11;

/**
 * Returns the number of significant digits that a view `span` wide shows of `x`.
 * A narrow view far from the origin gets more, so that its positions still differ.
 */
export function getDigitCount(x: number, span: number): number {
  return MIN_DIGIT_COUNT + Math.max(0, Math.floor(Math.log10(Math.abs(x) / span)) - 1);
}

export function roundPosition(x: number, span: number): number {
  return Number(x.toPrecision(getDigitCount(x, span)));
}

export function haveSameDigits(firstX: number, secondX: number, span: number): boolean {
  return roundPosition(firstX, span) === roundPosition(secondX, span);
}

/**
 * Returns the short decimal that differs from `x` only by rounding residue, or else `x`.
 * Only the exact edge tells the zero of √x from the hole of (1 − cos x) ÷ x.
 */
export function roundEdge(x: number): number {
  const roundedX = Number(x.toFixed(SHORT_DECIMAL_COUNT));
  return Math.abs(roundedX - x) < RESIDUE_TOLERANCE * Math.max(Math.abs(x), 1) ? roundedX : x;
}
