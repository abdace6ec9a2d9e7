import { scaleLinear, scaleLog } from 'd3-scale';

import { clampNumber } from '@/lib/number/clampNumber';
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
/** Few enough digits to hide binary rounding. */
const MIN_TICK_DIGIT_COUNT = 12;
const MAX_TICK_DIGIT_COUNT = 17;
/** By power of 1,000. A logarithmic axis shows a physical quantity, such as hertz. */
const COUNT_SUFFIXES = ['', 'k', 'M', 'B', 'T'];
const SI_SUFFIXES = ['', 'k', 'M', 'G', 'T'];

/** Returns the least and greatest finite value. A single value is widened, so the axis has a length. */
function getExtent(values: readonly number[]): [number, number] {
  const finiteValues = values.filter(Number.isFinite);
  if (finiteValues.length === 0) return [0, 1];
  const min = finiteValues.reduce((left, right) => Math.min(left, right));
  const max = finiteValues.reduce((left, right) => Math.max(left, right));
  if (min !== max) return [min, max];
  return min === 0 ? [0, 1] : [min - Math.abs(min) / 2, max + Math.abs(max) / 2];
}

/** Returns the number of significant digits that tells ascending ticks apart. */
function getTickDigitCount(tickValues: readonly number[]): number {
  if (tickValues.length < 2) return MIN_TICK_DIGIT_COUNT;
  const [first, second] = tickValues;
  const digitCount = Math.ceil(Math.log10(Math.abs(second / (second - first)))) + 1;
  return clampNumber(digitCount, MIN_TICK_DIGIT_COUNT, MAX_TICK_DIGIT_COUNT);
}

function formatTick(
  value: number,
  digitCount: number,
  suffixes: readonly string[],
  formatter: NumberFormatter,
): string {
  const formatDigits = (number: number | string) => formatter.formatSignificant(number, digitCount);
  const [mantissa, exponentText] = value.toExponential(digitCount).split('e');
  const exponent = Number(exponentText);
  if (exponent >= 15 || exponent < -3) return `${formatDigits(mantissa)}E${formatDigits(exponent)}`;

  const suffixIndex = Math.max(0, Math.floor(exponent / 3));
  const shortText = formatDigits(value / 1000 ** suffixIndex) + suffixes[suffixIndex];
  const fullText = formatDigits(value);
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
  const digitCount = getTickDigitCount(tickValues);
  const suffixes = isLogarithmic ? SI_SUFFIXES : COUNT_SUFFIXES;
  const ticks: Tick[] = tickValues.map((value) => ({
    position: scale(value),
    label: formatTick(value, digitCount, suffixes, formatter),
  }));
  return { scale, ticks };
}
