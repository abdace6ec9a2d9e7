import Fraction from 'fraction.js';

import { divideByGcd } from '@/lib/integers/gcd';
import { clearDenominators } from '@/lib/rational/clearDenominators';
import { sumProducts } from '@/lib/rational/sumProducts';

import type { RealNumber } from './realNumber';

/** Coefficients from the highest power down to the constant. */
export type Polynomial = readonly Fraction[];

/** The conjugate roots `real ± imaginary × i`. `imaginary` is positive. */
export type ComplexPair = { real: RealNumber; imaginary: RealNumber };

export type Roots = {
  /** In ascending order. A repeated root appears as often as its multiplicity. */
  realRoots: RealNumber[];
  complexPair?: ComplexPair;
};

export function dropLeadingZeros(polynomial: Polynomial): Polynomial {
  const startIndex = polynomial.findIndex((coefficient) => !coefficient.equals(0));
  return startIndex < 0 ? [new Fraction(0)] : polynomial.slice(startIndex);
}

export function evaluatePolynomial(polynomial: Polynomial, x: Fraction): Fraction {
  return polynomial.reduce((value, coefficient) => sumProducts([[value, x], [coefficient]]));
}

/** Returns the quotient of `polynomial` and (x − root). */
export function deflatePolynomial(polynomial: Polynomial, root: Fraction): Polynomial {
  return polynomial
    .slice(0, -1)
    .map((_, index) => evaluatePolynomial(polynomial.slice(0, index + 1), root));
}

/** Returns the smallest integer coefficients that have the same roots. The first is positive. */
export function findPrimitiveCoefficients(polynomial: Polynomial): bigint[] {
  const leadingSign = polynomial[0].s;
  return divideByGcd(clearDenominators(polynomial).integers).map((value) => value * leadingSign);
}
