/** Returns the square root of a non-negative `value`, rounded down, by Newton's method. */
export function calculateIntegerSquareRoot(value: bigint): bigint {
  let root = 1n << BigInt(2 * value.toString(16).length);
  while (root * root > value) root = (root + value / root) >> 1n;
  return root;
}

/** Writes the `degree`-th root of `value` as coefficient × the root of the least radicand: √72 is 6√2. */
export function simplifyRadical(
  value: number,
  degree: number,
): { coefficient: number; radicand: number } {
  let coefficient = 1;
  let radicand = value;
  for (let factor = 2; factor ** degree <= radicand; factor += 1) {
    while (radicand % factor ** degree === 0) {
      radicand /= factor ** degree;
      coefficient *= factor;
    }
  }
  return { coefficient, radicand };
}
