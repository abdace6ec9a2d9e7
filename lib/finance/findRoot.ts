import { Decimal, type DecimalValue } from '@/lib/number/decimal';

/** The final bracket width, relative to the root. */
const TOLERANCE = new Decimal('1e-40');

/** After this many steps that did not halve the bracket, the next one bisects it. */
const MAX_STALLED_STEPS = 3;

/**
 * Returns a positive root of the continuous function `evaluate` between `lowerBound` and
 * `upperBound`, by the Illinois variant of false position. Throws a RangeError when both bounds give
 * the same sign.
 */
export function findRoot(
  evaluate: (x: Decimal) => Decimal,
  lowerBound: DecimalValue,
  upperBound: DecimalValue,
): Decimal {
  const createPoint = (x: Decimal) => ({ x, y: evaluate(x) });
  let opposite = createPoint(new Decimal(lowerBound));
  let latest = createPoint(new Decimal(upperBound));
  if (opposite.y.isZero()) return opposite.x;
  if (opposite.y.times(latest.y).greaterThan(0)) {
    throw new RangeError(`evaluate has the same sign at ${lowerBound} and ${upperBound}`);
  }

  let width = latest.x.minus(opposite.x);
  let stalledStepCount = 0;
  while (!latest.y.isZero() && width.abs().greaterThan(TOLERANCE.times(latest.x))) {
    const stepRatio =
      stalledStepCount < MAX_STALLED_STEPS ? latest.y.dividedBy(latest.y.minus(opposite.y)) : 0.5;
    const next = createPoint(latest.x.minus(width.times(stepRatio)));
    const hasCrossedRoot = next.y.isNegative() !== latest.y.isNegative();
    // Halving the value of an end that stays moves the next estimate toward it.
    opposite = hasCrossedRoot ? latest : { x: opposite.x, y: opposite.y.dividedBy(2) };
    latest = next;

    const nextWidth = latest.x.minus(opposite.x);
    stalledStepCount = nextWidth.times(2).abs().greaterThan(width.abs()) ? stalledStepCount + 1 : 0;
    width = nextWidth;
  }
  return latest.x;
}
