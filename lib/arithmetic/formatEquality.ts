import type { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { createStepFormatter } from './createStepFormatter';

function isRounded(value: Decimal, formatter: NumberFormatter): boolean {
  return formatter.formatNumber(value) !== formatter.formatExact(value);
}

/** Returns "≈" when the step formatter rounds any of `values`, and "=" otherwise. */
export function selectEqualitySign(values: readonly Decimal[], formatter: NumberFormatter): string {
  const stepFormatter = createStepFormatter(formatter);
  return values.some((value) => isRounded(value, stepFormatter)) ? '≈' : '=';
}

/** Returns the end of a step: "= 12", or "≈ 0.33" when `value` or one of `operands` is rounded. */
export function formatEquality(
  value: Decimal,
  formatter: NumberFormatter,
  operands: readonly Decimal[] = [],
): string {
  const sign = isRounded(value, formatter) ? '≈' : selectEqualitySign(operands, formatter);
  return `${sign} ${formatter.formatNumber(value)}`;
}
