import Fraction from 'fraction.js';

import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { formatTerm } from './formatTerms';
import { scaleToIntegers, type Polynomial } from './polynomial';

/** Keeps the form readable, and the search for square factors under 10,000 divisions. */
const MAX_MAGNITUDE = 100_000_000n;

/** Writes √value as factor × √radicand, with a square-free radicand. */
function simplifySquareRoot(value: number): { factor: number; radicand: number } {
  let factor = Math.floor(Math.sqrt(value));
  while (value % (factor * factor) !== 0) factor -= 1;
  return { factor, radicand: value / (factor * factor) };
}

/** Returns text such as "(1 ± √5)/2", or null when the roots need no radical or a large number. */
export function formatRadicalRoots(
  quadratic: Polynomial,
  { formatInteger }: NumberFormatter,
): string | null {
  const [a, b, c] = scaleToIntegers(quadratic);
  const discriminant = b * b - 4n * a * c;
  const isLarge = [a, b, discriminant].some(
    (value) => value > MAX_MAGNITUDE || value < -MAX_MAGNITUDE,
  );
  if (isLarge || discriminant === 0n) return null;

  const { factor, radicand } = simplifySquareRoot(Math.abs(Number(discriminant)));
  if (radicand === 1) return null;

  const [denominator, constant, multiplier] = scaleToIntegers(
    [2n * a, -b, factor].map((value) => new Fraction(value)),
  );
  const radical = `${discriminant < 0n ? 'i' : ''}√${formatInteger(radicand)}`;
  const term = formatTerm(formatInteger(multiplier), radical);
  const numerator = constant === 0n ? `±${term}` : `${formatInteger(constant)} ± ${term}`;
  return denominator === 1n ? numerator : `(${numerator})/${formatInteger(denominator)}`;
}
