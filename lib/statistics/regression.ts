import { InputError } from '@/lib/InputError';
import {
  addWithoutResidue,
  Decimal,
  isNegligible,
  subtractWithoutResidue,
} from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatCount } from '@/lib/text/formatCount';

import { scaleToIntegers, sumDeviationProducts } from './scaledIntegers';

export type Regression = {
  slope: Decimal;
  intercept: Decimal;
  /** Pearson's r. Null when all y values are equal. */
  correlation: Decimal | null;
  meanX: Decimal;
  meanY: Decimal;
  /** Σ(x − mean x)² */
  variationX: Decimal;
  /** Σ(x − mean x)(y − mean y) */
  covariation: Decimal;
};

export function assertPaired(
  xCount: number,
  yCount: number,
  { localizeText }: NumberFormatter,
): void {
  if (xCount === yCount) return;
  const xText = localizeText(formatCount(xCount, 'x value'));
  const yText = localizeText(formatCount(yCount, 'y value'));
  throw new InputError(
    `The lists have ${xText} but ${yText}. Each x needs one y.`,
    xCount < yCount ? 'xValues' : 'yValues',
  );
}

/** Fits y = slope × x + intercept by least squares. The lists must be equally long. */
export function fitLine(xValues: readonly Decimal[], yValues: readonly Decimal[]): Regression {
  if (xValues.length < 2) throw new InputError('A line needs at least 2 points', 'xValues');
  const x = scaleToIntegers(xValues);
  const y = scaleToIntegers(yValues);

  const variationX = sumDeviationProducts(x, x);
  if (variationX.isZero()) {
    throw new InputError(
      'All x values are equal, so the line is vertical and has no slope',
      'xValues',
    );
  }
  const maxCovariation = variationX.times(sumDeviationProducts(y, y)).sqrt();
  const productSum = sumDeviationProducts(x, y);
  // Uncorrelated values such as 1/3 leave rounding residue.
  const covariation = isNegligible(productSum, maxCovariation) ? new Decimal(0) : productSum;
  const meanX = x.sum.dividedBy(xValues.length);
  const meanY = y.sum.dividedBy(yValues.length);
  const slope = covariation.dividedBy(variationX);

  return {
    slope,
    intercept: subtractWithoutResidue(meanY, slope.times(meanX)),
    correlation: maxCovariation.isZero() ? null : covariation.dividedBy(maxCovariation),
    meanX,
    meanY,
    variationX,
    covariation,
  };
}

export function predictY({ slope, intercept }: Regression, x: Decimal): Decimal {
  return addWithoutResidue(slope.times(x), intercept);
}
