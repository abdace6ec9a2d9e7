import Fraction from 'fraction.js';

/**
 * Returns the sum of the products of each term's factors. Only the total is reduced, because the
 * GCD that fraction.js takes after every operation dominates the time on Hermes.
 */
export function sumProducts(terms: readonly (readonly Fraction[])[]): Fraction {
  let numerator = 0n;
  let denominator = 1n;
  for (const factors of terms) {
    const termNumerator = factors.reduce((product, { s, n }) => product * s * n, 1n);
    const termDenominator = factors.reduce((product, { d }) => product * d, 1n);
    numerator = numerator * termDenominator + termNumerator * denominator;
    denominator *= termDenominator;
  }
  return new Fraction(numerator, denominator);
}
