import BaseDecimal from 'decimal.js';

/** Significant digits of a result. */
export const SIGNIFICANT_DIGITS = 34;

/** Extra digits that absorb rounding errors. They are carried through calculations, never shown. */
const GUARD_DIGITS = 16;

export type Decimal = BaseDecimal;
export type DecimalValue = BaseDecimal.Value;

export const Decimal = BaseDecimal.clone({
  precision: SIGNIFICANT_DIGITS + GUARD_DIGITS,
  rounding: BaseDecimal.ROUND_HALF_UP,
});

export const PI = new Decimal('3.1415926535897932384626433832795028841971693993751');

/** Rounds `value` to SIGNIFICANT_DIGITS. Call it before a comparison, an integer check or rounding. */
export function dropGuardDigits(value: Decimal): Decimal {
  return value.toSignificantDigits(SIGNIFICANT_DIGITS);
}

/** Whether `value` lies below all SIGNIFICANT_DIGITS of `reference`. */
export function isNegligible(value: Decimal, reference: Decimal): boolean {
  return reference.e - value.e >= SIGNIFICANT_DIGITS;
}

function dropResidue(result: Decimal, left: Decimal, right: Decimal): Decimal {
  const isResidue = isNegligible(result, left) && isNegligible(result, right);
  return isResidue && !result.isZero() ? new Decimal(0) : result;
}

/** Returns `left + right`, or 0 when the operands cancel in all SIGNIFICANT_DIGITS. */
export function addWithoutResidue(left: Decimal, right: Decimal): Decimal {
  return dropResidue(left.plus(right), left, right);
}

/** Returns `left − right`, or 0 when the operands agree in all SIGNIFICANT_DIGITS. */
export function subtractWithoutResidue(left: Decimal, right: Decimal): Decimal {
  return dropResidue(left.minus(right), left, right);
}

/** Unlike `Decimal.sum(...values)`, accepts an empty array and one longer than the argument limit. */
export function sumDecimals(values: readonly Decimal[]): Decimal {
  return values.reduce(addWithoutResidue, new Decimal(0));
}
