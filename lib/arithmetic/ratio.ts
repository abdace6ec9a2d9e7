import Fraction from 'fraction.js';

import { InputError } from '@/lib/InputError';
import { calculateListGcd } from '@/lib/integers/gcd';
import { clearDenominators } from '@/lib/rational/clearDenominators';

export const RATIO_TERM_NAMES = ['A', 'B', 'C'] as const;

type RatioTermName = (typeof RATIO_TERM_NAMES)[number];

/** Two or three terms, none of them negative. */
export type Ratio = readonly Fraction[];

export function createRatio({ A, B, C }: { A: Fraction; B: Fraction; C: Fraction | null }): Ratio {
  const ratio = C ? [A, B, C] : [A, B];
  if (ratio.every((term) => term.equals(0))) {
    throw new InputError('One term must be more than 0', 'A');
  }
  return ratio;
}

export function scaleRatio(ratio: Ratio, factor: Fraction): Ratio {
  return ratio.map((term) => term.mul(factor));
}

/** Clears the denominators with `multiplier`, then divides by the greatest common `divisor`. */
export function simplifyRatio(ratio: Ratio) {
  const { multiplier, integers } = clearDenominators(ratio);
  const integerRatio = integers.map((integer) => new Fraction(integer));
  const divisor = new Fraction(calculateListGcd(integers));
  const simplestRatio = scaleRatio(integerRatio, divisor.inverse());
  return { multiplier: new Fraction(multiplier), integerRatio, divisor, simplestRatio };
}

export function splitTotal(ratio: Ratio, total: Fraction) {
  const partCount = ratio.reduce((sum, term) => sum.add(term));
  const partSize = total.div(partCount);
  return { partCount, partSize, shares: scaleRatio(ratio, partSize) };
}

/** Returns the factor that turns the term `termName` into `newValue`. */
export function calculateScaleFactor(
  ratio: Ratio,
  termName: RatioTermName,
  newValue: Fraction,
): Fraction {
  const term: Fraction | undefined = ratio[RATIO_TERM_NAMES.indexOf(termName)];
  if (!term) throw new InputError(`Enter ${termName} to scale it`, termName);
  if (term.equals(0)) throw new InputError('0 stays 0 at any scale', termName);
  return newValue.div(term);
}
