import { InputError } from '@/lib/InputError';
import { addWithoutResidue, subtractWithoutResidue, type Decimal } from '@/lib/number/decimal';
import { formatCount } from '@/lib/text/formatCount';

import { calculateMean, scaleToIntegers, sumDeviationProducts } from './scaledIntegers';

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

function assertPaired(xCount: number, yCount: number): void {
  if (xCount !== yCount) {
    throw new InputError(
      `The lists have ${formatCount(xCount, 'x value')} but ${formatCount(yCount, 'y value')}. Each x needs one y.`,
      xCount < yCount ? 'xValues' : 'yValues',
    );
  }
  if (xCount < 2) throw new InputError('A line needs at least 2 points', 'xValues');
}

/** Fits y = slope × x + intercept by least squares. */
export function fitLine(xValues: readonly Decimal[], yValues: readonly Decimal[]): Regression {
  assertPaired(xValues.length, yValues.length);
  const x = scaleToIntegers(xValues);
  const y = scaleToIntegers(yValues);

  const variationX = sumDeviationProducts(x, x);
  if (variationX.isZero()) {
    throw new InputError(
      'All x values are equal, so the line is vertical and has no slope',
      'xValues',
    );
  }
  const variationY = sumDeviationProducts(y, y);
  const covariation = sumDeviationProducts(x, y);
  const meanX = calculateMean(x);
  const meanY = calculateMean(y);
  const slope = covariation.dividedBy(variationX);

  return {
    slope,
    intercept: subtractWithoutResidue(meanY, slope.times(meanX)),
    correlation: variationY.isZero()
      ? null
      : covariation.dividedBy(variationX.times(variationY).sqrt()),
    meanX,
    meanY,
    variationX,
    covariation,
  };
}

export function predictY({ slope, intercept }: Regression, x: Decimal): Decimal {
  return addWithoutResidue(slope.times(x), intercept);
}
