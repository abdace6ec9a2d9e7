import { createRange } from '@/lib/createRange';
import { findRoot } from '@/lib/finance/findRoot';
import { clampNumber } from '@/lib/number/clampNumber';
import { Decimal, dropGuardDigits, type DecimalValue } from '@/lib/number/decimal';

import {
  calculateScaledNpv,
  estimateRoot,
  estimateScaledNpv,
  estimateTurningPoints,
  findBrackets,
  type Bracket,
} from './npvPolynomial';

/** Exceeds the ratio of any two flows that a list accepts, which bounds every root. */
const MAX_GROWTH_FACTOR = 1e201;

/** From about 1e-4 to 1e4, and densest around a rate of 0, where the roots of long series cluster. */
const SCAN_GROWTH_FACTORS = createRange(243, -121).map((step) =>
  Math.exp(1e-4 * Math.sinh(step / 10)),
);

/** A longer series is scanned at fewer points, which bounds the time of a scan. */
const MAX_FULL_SCAN_LENGTH = 1500;

/** The relative distance from an estimated root at which its sign change is confirmed. */
const ROOT_MARGIN = 1e-12;

/** A decimal NPV below this fraction of the floating-point error bound counts as 0. */
const ZERO_TOLERANCE = 1e-12;

type FlowSeries = { decimals: readonly Decimal[]; floats: readonly number[] };

/** Keeps 4 significant digits, within 2 to 6 decimals. */
function convertToRoundedPercent(growthFactor: DecimalValue): Decimal {
  const percent = dropGuardDigits(new Decimal(growthFactor)).minus(1).times(100);
  return percent.toDecimalPlaces(clampNumber(3 - percent.e, 2, 6));
}

/** Drops the zeros at both ends, which change no root but would let the estimate underflow. */
function createSeries(flows: readonly Decimal[]): FlowSeries {
  const zeroFlags = flows.map((flow) => flow.isZero());
  const decimals = flows.slice(zeroFlags.indexOf(false), zeroFlags.lastIndexOf(false) + 1);
  return { decimals, floats: decimals.map((flow) => flow.toNumber()) };
}

function countSignChanges(flows: readonly number[]): number {
  const signs = flows.map(Math.sign).filter((sign) => sign !== 0);
  return signs.slice(1).filter((sign, index) => sign !== signs[index]).length;
}

/** A turning point separates two close roots, or is itself a root at which the NPV only touches 0. */
function listScanFactors(flows: readonly number[]): number[] {
  const stride = Math.ceil(flows.length / MAX_FULL_SCAN_LENGTH);
  const growthFactors = SCAN_GROWTH_FACTORS.filter(
    (factor, index) => index % stride === 0 || factor === 1,
  );
  return [...growthFactors, ...estimateTurningPoints(flows, growthFactors)];
}

/** Uses decimal arithmetic only where floating point cannot tell. */
function getNpvSign({ decimals, floats }: FlowSeries, growthFactor: number): number {
  const { value, errorBound } = estimateScaledNpv(floats, growthFactor);
  if (Math.abs(value) > errorBound) return Math.sign(value);
  const npv = calculateScaledNpv(decimals, new Decimal(growthFactor));
  return npv.abs().lessThan(errorBound * ZERO_TOLERANCE) ? 0 : Decimal.sign(npv);
}

/** Uses decimal arithmetic only when the estimated root leaves a digit of the rate in doubt. */
function findRateInBracket(series: FlowSeries, bracket: Bracket): Decimal {
  const calculateNpv = (growthFactor: Decimal) => calculateScaledNpv(series.decimals, growthFactor);
  const estimate = estimateRoot(series.floats, bracket);
  const lower = estimate * (1 - ROOT_MARGIN);
  const upper = estimate * (1 + ROOT_MARGIN);

  const isConfirmed = getNpvSign(series, lower) * getNpvSign(series, upper) < 0;
  if (!isConfirmed) return convertToRoundedPercent(findRoot(calculateNpv, ...bracket));

  const percent = convertToRoundedPercent(upper);
  return percent.equals(convertToRoundedPercent(lower))
    ? percent
    : convertToRoundedPercent(findRoot(calculateNpv, lower, upper));
}

/**
 * Returns the rounded rates above −100% at which the NPV is 0, in ascending order. By Descartes'
 * rule there are at most `signChangeCount`, and exactly one when the sign changes once.
 */
export function findInternalRates(flows: readonly Decimal[]): {
  ratePercents: Decimal[];
  signChangeCount: number;
} {
  const series = createSeries(flows);
  const signChangeCount = countSignChanges(series.floats);
  if (signChangeCount === 0) return { ratePercents: [], signChangeCount };

  const innerFactors = signChangeCount === 1 ? [1] : listScanFactors(series.floats);
  const growthFactors = [1 / MAX_GROWTH_FACTOR, ...innerFactors, MAX_GROWTH_FACTOR].sort(
    (left, right) => left - right,
  );
  const signs = growthFactors.map((growthFactor) => getNpvSign(series, growthFactor));

  const ratePercents = [
    ...growthFactors.filter((_, index) => signs[index] === 0).map(convertToRoundedPercent),
    ...findBrackets(growthFactors, signs).map((bracket) => findRateInBracket(series, bracket)),
  ]
    .sort((left, right) => left.comparedTo(right))
    .filter((percent, index, percents) => index === 0 || !percent.equals(percents[index - 1]));
  return { ratePercents, signChangeCount };
}
