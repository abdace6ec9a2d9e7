import { Decimal, dropGuardDigits, type DecimalValue } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

const MAX_EXACT_DIGITS = 20;
const MIN_STEP_DECIMALS = 6;
/** Below this magnitude leading zeros would use up the decimals, so significant digits count instead. */
const MIN_DECIMALS_MAGNITUDE = 0.001;

/**
 * Formats the intermediate values of steps: in full when they terminate, and otherwise with enough
 * decimals that the step can be recalculated whatever `formatter.decimals` is.
 */
export function createStepFormatter(formatter: NumberFormatter): NumberFormatter {
  const digitCount = Math.max(formatter.decimals, MIN_STEP_DECIMALS);
  function formatNumber(value: DecimalValue): string {
    const magnitude = dropGuardDigits(Decimal.abs(value));
    if (magnitude.precision() <= MAX_EXACT_DIGITS) return formatter.formatExact(value);
    return magnitude.lessThan(MIN_DECIMALS_MAGNITUDE)
      ? formatter.formatSignificant(value, digitCount)
      : formatter.formatNumber(value, digitCount);
  }
  return { ...formatter, formatNumber };
}
