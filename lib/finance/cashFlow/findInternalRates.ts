import { clampNumber } from '@/lib/number/clampNumber';
import { Decimal, dropGuardDigits } from '@/lib/number/decimal';

import { findPolynomialRoots } from './findPolynomialRoots';
import { reverseCoefficients, type Polynomial } from './polynomial';

const MIN_RATE_DECIMALS = 2;
export const MAX_RATE_DECIMALS = 6;

/** There may be more rates when `isComplete` is false. */
type InternalRates = { ratePercents: Decimal[]; isComplete: boolean };

/**
 * Returns the rates above −100% at which the NPV is 0, in ascending order. The coefficients of
 * `npvPolynomial` are the flows. A rate keeps 4 significant digits and at least `minDecimals`
 * decimals, or more when two rates would be equal.
 */
export function findInternalRates(
  npvPolynomial: Polynomial,
  minDecimals = MIN_RATE_DECIMALS,
): InternalRates {
  if (npvPolynomial.signChangeCount === 0) return { ratePercents: [], isComplete: true };

  function convertToPercent(growthFactor: Decimal): Decimal {
    const percent = dropGuardDigits(growthFactor).minus(1).times(100);
    return percent.toDecimalPlaces(clampNumber(3 - percent.e, minDecimals, MAX_RATE_DECIMALS));
  }

  function findGrowthFactors(polynomial: Polynomial, getGrowthFactor: (x: Decimal) => Decimal) {
    const getPercent = (x: Decimal) => convertToPercent(getGrowthFactor(x));
    const { roots, isComplete } = findPolynomialRoots(
      polynomial,
      (lower, upper) => !lower.isZero() && getPercent(lower).equals(getPercent(upper)),
    );
    return { growthFactors: roots.map(getGrowthFactor), isComplete };
  }

  // From a rate of 0 up, x is 1 ÷ (1 + rate). Below, it is 1 + rate, so that it never exceeds 1.
  const gains = findGrowthFactors(npvPolynomial, (x) => Decimal.div(1, x));
  const losses = findGrowthFactors(reverseCoefficients(npvPolynomial), (x) => x);
  const ratePercents = [
    ...losses.growthFactors.filter((factor) => factor.lessThan(1)),
    ...gains.growthFactors.reverse(),
  ].map(convertToPercent);

  const hasEqualRates = new Set(ratePercents.map(String)).size < ratePercents.length;
  return hasEqualRates && minDecimals < MAX_RATE_DECIMALS
    ? findInternalRates(npvPolynomial, MAX_RATE_DECIMALS)
    : { ratePercents, isComplete: gains.isComplete && losses.isComplete };
}
