// Plain text is a number with a dot, an ASCII minus and no grouping: "-1234.5" or "6.626E-34".

import { CalculationError } from '@/lib/CalculationError';

import { Decimal, dropGuardDigits, type DecimalValue } from './decimal';

/** Values from 1E−6 up to, but not including, 1E21 are written without an exponent. */
const MIN_POSITIONAL_EXPONENT = -6;
const MAX_POSITIONAL_EXPONENT = 20;

/** `toFixed` pads an integer digit by digit, so it hangs on a huge exponent. */
const MAX_INTEGER_DIGITS = 100_000;

function toFiniteDecimal(value: DecimalValue): Decimal {
  const decimal = new Decimal(value);
  if (decimal.isNaN()) throw new CalculationError('invalid-input');
  if (!decimal.isFinite()) throw new CalculationError('overflow');
  return decimal;
}

function isInPositionalRange(value: Decimal): boolean {
  return value.e >= MIN_POSITIONAL_EXPONENT && value.e <= MAX_POSITIONAL_EXPONENT;
}

export function toScientificText(value: Decimal, mantissaDecimals: number): string {
  const rounded = value.toSignificantDigits(mantissaDecimals + 1);
  return rounded.toExponential().replace(/e\+?/, 'E');
}

/** Drops trailing zeros. A non-zero value that would round to 0 is written with an exponent. */
export function toRoundedText(value: DecimalValue, maxDecimals: number): string {
  const exact = dropGuardDigits(toFiniteDecimal(value));
  if (exact.isZero()) return '0';
  if (!isInPositionalRange(exact)) return toScientificText(exact, maxDecimals);

  const rounded = exact.toDecimalPlaces(maxDecimals);
  const needsExponent = rounded.isZero() || !isInPositionalRange(rounded);
  return needsExponent ? toScientificText(exact, maxDecimals) : rounded.toFixed();
}

/** Keeps trailing zeros. Only a value from 1E21 is written with an exponent. */
export function toFixedText(
  value: DecimalValue,
  decimals: number,
  mantissaDecimals: number,
): string {
  const rounded = dropGuardDigits(toFiniteDecimal(value)).toDecimalPlaces(decimals);
  return rounded.e > MAX_POSITIONAL_EXPONENT
    ? toScientificText(rounded, mantissaDecimals)
    : rounded.toFixed(decimals);
}

export function toSignificantText(value: DecimalValue, digitCount: number): string {
  const rounded = dropGuardDigits(toFiniteDecimal(value)).toSignificantDigits(digitCount);
  return isInPositionalRange(rounded)
    ? rounded.toFixed()
    : toScientificText(rounded, digitCount - 1);
}

/** Keeps every digit, because an exact integer has no guard digits. */
export function toIntegerText(value: DecimalValue | bigint): string {
  if (typeof value === 'bigint') return value.toString();
  const integer = toFiniteDecimal(value).toDecimalPlaces(0);
  if (integer.e >= MAX_INTEGER_DIGITS) throw new CalculationError('overflow');
  return integer.toFixed();
}
