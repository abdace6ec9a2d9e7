import { divideByGcd, getAbsoluteValue } from '@/lib/integers/gcd';
import { simplifyRadical } from '@/lib/integers/roots';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { formatTerm } from './formatTerms';
import { findPrimitiveCoefficients, type Polynomial } from './polynomial';

/** Keeps the form readable, and the search for square factors under 10,000 divisions. */
const MAX_MAGNITUDE = 100_000_000n;

/** Returns text such as "(1 ± √5)/2", or null when the roots need no radical or a large number. */
export function formatRadicalRoots(
  quadratic: Polynomial,
  { formatInteger }: NumberFormatter,
): string | null {
  const [a, b, c] = findPrimitiveCoefficients(quadratic);
  const discriminant = b * b - 4n * a * c;
  const isLarge = [a, b, discriminant].some((value) => getAbsoluteValue(value) > MAX_MAGNITUDE);
  if (isLarge || discriminant === 0n) return null;

  const { coefficient, radicand } = simplifyRadical(Math.abs(Number(discriminant)), 2);
  if (radicand === 1) return null;

  const [denominator, constant, multiplier] = divideByGcd([2n * a, -b, BigInt(coefficient)]);
  const radical = `${discriminant < 0n ? 'i' : ''}√${formatInteger(radicand)}`;
  const term = formatTerm(formatInteger(multiplier), radical);
  const numerator = constant === 0n ? `±${term}` : `${formatInteger(constant)} ± ${term}`;
  if (denominator === 1n) return numerator;
  return `${constant === 0n ? numerator : `(${numerator})`}/${formatInteger(denominator)}`;
}
