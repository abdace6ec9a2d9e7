import { Decimal, dropGuardDigits } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

const MAX_EXACT_DIGITS = 20;
const MIN_STEP_DECIMALS = 6;

/**
 * Formats the intermediate values of steps: in full when they terminate, and otherwise with enough
 * decimals that the step can be recalculated whatever `formatter.decimals` is.
 */
export function createStepFormatter(formatter: NumberFormatter): NumberFormatter {
  return {
    ...formatter,
    formatNumber: (value) =>
      dropGuardDigits(new Decimal(value)).precision() <= MAX_EXACT_DIGITS
        ? formatter.formatExact(value)
        : formatter.formatNumber(value, Math.max(formatter.decimals, MIN_STEP_DECIMALS)),
  };
}
