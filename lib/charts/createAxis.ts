import { scaleLinear, scaleLog } from 'd3-scale';

import type { NumberFormatter } from '@/lib/number/numberFormatter';

export type Point = { x: number; y: number };

export type Tick = { position: number; label: string };

export type AxisOptions = {
  label?: string;
  isLogarithmic?: boolean;
  /** Leaves out fractional ticks, for an axis that counts. */
  isInteger?: boolean;
  /** Fixes the ends of the axis. By default it spans the data. */
  domain?: readonly [number, number];
};

type AxisLayout = {
  /** The pixel positions of the two ends. */
  range: readonly [number, number];
  /** Extends the ends to round values. */
  isRounded?: boolean;
};

const TICK_COUNT = 4;
/** Enough digits to tell ticks apart, and few enough to hide binary rounding. */
const TICK_DIGIT_COUNT = 12;
const MAGNITUDE_SUFFIXES = [
  [1e12, 'T'],
  [1e9, 'B'],
  [1e6, 'M'],
  [1e3, 'k'],
] as const;

/** Returns the least and greatest finite value. A single value is widened, so the axis has a length. */
function getExtent(values: readonly number[]): [number, number] {
  const finiteValues = values.filter(Number.isFinite);
  if (finiteValues.length === 0) return [0, 1];
  const min = finiteValues.reduce((left, right) => Math.min(left, right));
  const max = finiteValues.reduce((left, right) => Math.max(left, right));
  if (min !== max) return [min, max];
  return min === 0 ? [0, 1] : [min - Math.abs(min) / 2, max + Math.abs(max) / 2];
}

function formatTick(value: number, { formatSignificant }: NumberFormatter): string {
  const fullText = formatSignificant(value, TICK_DIGIT_COUNT);
  const magnitude = Math.abs(value);
  if (magnitude >= 1e15 || (magnitude > 0 && magnitude < 1e-3)) {
    const [mantissa, exponent] = value.toExponential(TICK_DIGIT_COUNT).split('e');
    return `${formatSignificant(mantissa, TICK_DIGIT_COUNT)}E${formatSignificant(Number(exponent), TICK_DIGIT_COUNT)}`;
  }
  const [divisor, suffix] = MAGNITUDE_SUFFIXES.find(([threshold]) => magnitude >= threshold) ?? [
    1,
    '',
  ];
  const shortText = formatSignificant(value / divisor, TICK_DIGIT_COUNT) + suffix;
  return shortText.length < fullText.length ? shortText : fullText;
}

/** Returns the scale from `values` to pixels, and its labelled ticks. Floating point only draws. */
export function createAxis(
  values: readonly number[],
  options: AxisOptions & AxisLayout,
  formatter: NumberFormatter,
) {
  const { domain, range, isLogarithmic, isInteger, isRounded } = options;
  const scale = (isLogarithmic ? scaleLog() : scaleLinear())
    .domain(getExtent(domain ?? values))
    .range(range);
  if (isRounded && !domain) scale.nice(TICK_COUNT);

  const tickValues = scale
    .ticks(TICK_COUNT)
    .filter((value) => !isInteger || Number.isInteger(value))
    .filter((value) => !isLogarithmic || value.toExponential(0).startsWith('1'));
  const ticks: Tick[] = tickValues.map((value) => ({
    position: scale(value),
    label: formatTick(value, formatter),
  }));
  return { scale, ticks };
}
