import type Fraction from 'fraction.js';

import type { Decimal } from '@/lib/number/decimal';
import { convertToDecimal } from '@/lib/rational/fraction';

import { bisectCubic } from './bisectCubic';
import {
  deflatePolynomial,
  evaluatePolynomial,
  type ComplexPair,
  type Polynomial,
  type Roots,
} from './polynomial';
import { approximateReal, isRational, sortReals } from './realNumber';
import { solveQuadratic } from './solveQuadratic';

export function calculateCubicDiscriminant([a, b, c, d]: Polynomial): Fraction {
  const ad = a.mul(d);
  const bc = b.mul(c);
  const terms = [
    ad.mul(bc).mul(18),
    b.mul(b).mul(b).mul(d).mul(-4),
    bc.mul(bc),
    c.mul(c).mul(c).mul(a).mul(-4),
    ad.mul(ad).mul(-27),
  ];
  return terms.reduce((sum, term) => sum.add(term));
}

/** Returns the cubic in t = x − origin. */
function shiftCubic(cubic: Polynomial, origin: Fraction): Polynomial {
  const [a, b, c] = cubic;
  return [[a], [a.mul(3), b], [a.mul(3), b.mul(2), c], cubic].map((taylorCoefficient) =>
    evaluatePolynomial(taylorCoefficient, origin),
  );
}

function findOnlyRealRoot(cubic: Polynomial): Decimal {
  return approximateReal(bisectCubic(cubic, 1)[0]);
}

/**
 * Deflating by a rounded real root r can cancel every digit, so both parts come from exactly
 * shifted cubics: real = (sum of the roots − r) / 2, and imaginary = √−discriminant / |2a × f′(r)|.
 */
function findComplexPair(cubic: Polynomial, discriminant: Fraction): ComplexPair {
  const rootSum = cubic[1].div(cubic[0]).neg();
  const depressedCubic = shiftCubic(cubic, rootSum.div(3));
  const [a, , c] = depressedCubic.map(convertToDecimal);
  const slope = findOnlyRealRoot(depressedCubic).pow(2).times(a).times(3).plus(c);
  return {
    real: findOnlyRealRoot(shiftCubic(cubic, rootSum)).dividedBy(-2),
    imaginary: convertToDecimal(discriminant.neg())
      .squareRoot()
      .dividedBy(slope.times(a).times(2).abs()),
  };
}

export function solveCubic(cubic: Polynomial): Roots {
  const discriminant = calculateCubicDiscriminant(cubic);
  const hasComplexPair = discriminant.lt(0);
  const realRoots = bisectCubic(cubic, hasComplexPair ? 1 : 3);

  const rationalRoot = realRoots.find(isRational);
  if (rationalRoot) {
    const otherRoots = solveQuadratic(deflatePolynomial(cubic, rationalRoot));
    return { ...otherRoots, realRoots: sortReals([rationalRoot, ...otherRoots.realRoots]) };
  }
  return hasComplexPair
    ? { realRoots, complexPair: findComplexPair(cubic, discriminant) }
    : { realRoots };
}
