import type Fraction from 'fraction.js';

import { convertToDecimal } from '@/lib/rational/fraction';

import type { Polynomial, Roots } from './polynomial';
import { calculateSquareRoot, isRational, sortReals } from './realNumber';

export function calculateQuadraticDiscriminant([a, b, c]: Polynomial): Fraction {
  return b.mul(b).sub(a.mul(c).mul(4));
}

function calculateVertexX([a, b]: Polynomial): Fraction {
  return b.div(a).div(-2);
}

export function solveQuadratic(quadratic: Polynomial): Roots {
  const [a, , c] = quadratic;
  const discriminant = calculateQuadraticDiscriminant(quadratic);
  const center = calculateVertexX(quadratic);
  const offset = calculateSquareRoot(discriminant.abs().div(a.mul(a).mul(4)));

  if (discriminant.lt(0)) {
    return { realRoots: [], complexPair: { real: center, imaginary: offset } };
  }
  if (isRational(offset)) return { realRoots: [center.sub(offset), center.add(offset)] };

  // center ± offset cancels for the root nearer to 0, so that one comes from the product c/a.
  const outerRoot = convertToDecimal(center).plus(center.lt(0) ? offset.negated() : offset);
  const innerRoot = convertToDecimal(c.div(a)).dividedBy(outerRoot);
  return { realRoots: sortReals([outerRoot, innerRoot]) };
}
