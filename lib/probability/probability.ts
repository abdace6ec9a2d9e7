import { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

/**
 * Both parts keep their significant digits, which `1 − value` would lose for a value near 1.
 * A part is 0 only when its event is impossible.
 */
export type Probability = { value: Decimal; complement: Decimal };

/** The significant digits that the series of this directory determine. */
export const ACCURATE_DIGITS = 20;

/** As in a printed table. With 0 decimals, 0.5 would be "almost 1". */
const MIN_DECIMALS = 4;

const MIN_DISPLAYED_PROBABILITY = new Decimal('1e-1000');

/** Stands for a positive probability that is too small to compute. */
export const UNDERFLOW_PROBABILITY = new Decimal('1e-2000');

export const REVERSED_INTERVAL_MESSAGE = '“To” must not be less than “From”';

/** `value` must not be near 1, unless it is exact. */
export function createProbability(value: Decimal): Probability {
  return { value, complement: Decimal.sub(1, value) };
}

export function negateProbability({ value, complement }: Probability): Probability {
  return { value: complement, complement: value };
}

/** Writes "0" only for an impossible event and "1" only for a certain one. */
export function formatProbability(
  { value, complement }: Probability,
  { decimals, formatNumber }: NumberFormatter,
): string {
  if (!value.isZero() && value.lessThan(MIN_DISPLAYED_PROBABILITY)) {
    return `less than ${formatNumber(MIN_DISPLAYED_PROBABILITY)}`;
  }
  const text = formatNumber(
    value.toSignificantDigits(ACCURATE_DIGITS),
    Math.max(decimals, MIN_DECIMALS),
  );
  return text === '1' && !complement.isZero() ? 'almost 1' : text;
}
