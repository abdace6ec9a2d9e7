import type Fraction from 'fraction.js';

import { deflatePolynomial, dropLeadingZeros, type Polynomial, type Roots } from './polynomial';
import { isRational } from './realNumber';
import { calculateCubicDiscriminant, solveCubic } from './solveCubic';
import { calculateQuadraticDiscriminant, solveQuadratic } from './solveQuadratic';

export type PolynomialSolution = Roots & {
  /** Without leading zeros. */
  polynomial: Polynomial;
  /** 0 for a constant, for which no roots are listed. */
  degree: number;
};

const SOLVERS_BY_DEGREE: readonly ((polynomial: Polynomial) => Roots)[] = [
  () => ({ realRoots: [] }),
  ([a, b]) => ({ realRoots: [b.neg().div(a)] }),
  solveQuadratic,
  solveCubic,
];

/** Solves polynomial = 0 for up to four `coefficients`. */
export function solvePolynomial(coefficients: Polynomial): PolynomialSolution {
  const polynomial = dropLeadingZeros(coefficients);
  const degree = polynomial.length - 1;
  return { polynomial, degree, ...SOLVERS_BY_DEGREE[degree](polynomial) };
}

/** Returns null below degree 2. */
export function calculateDiscriminant({ polynomial, degree }: PolynomialSolution): Fraction | null {
  if (degree === 2) return calculateQuadraticDiscriminant(polynomial);
  return degree === 3 ? calculateCubicDiscriminant(polynomial) : null;
}

/** Returns a quadratic itself, or the quotient of a cubic and its least rational root. */
export function findQuadraticFactor({
  polynomial,
  degree,
  realRoots,
}: PolynomialSolution): Polynomial | null {
  if (degree === 2) return polynomial;
  const rationalRoot = realRoots.find(isRational);
  return degree === 3 && rationalRoot ? deflatePolynomial(polynomial, rationalRoot) : null;
}
