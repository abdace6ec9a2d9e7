// These functions take the typed number with all its digits. Calling dropGuardDigits first would
// round twice.

import { InputError } from '@/lib/InputError';
import { Decimal } from '@/lib/number/decimal';

export const MAX_ROUNDING_DIGITS = 30;

const ROUNDING_MODES = {
  'half-up': Decimal.ROUND_HALF_UP,
  'half-even': Decimal.ROUND_HALF_EVEN,
  ceiling: Decimal.ROUND_CEIL,
  floor: Decimal.ROUND_FLOOR,
  truncate: Decimal.ROUND_DOWN,
};

export type RoundingRule = keyof typeof ROUNDING_MODES;

/** `decimalCount` is the number of decimals to write, trailing zeros included. */
export type RoundedNumber = { value: Decimal; decimalCount: number };

/** `mantissa` is plain text, so that it keeps its trailing zeros. */
export type ExponentNotation = { mantissa: string; exponent: number };

export function roundToSignificantFigures(
  number: Decimal,
  digitCount: number,
  rule: RoundingRule,
): RoundedNumber {
  const value = number.toSignificantDigits(digitCount, ROUNDING_MODES[rule]);
  return { value, decimalCount: Math.max(digitCount - 1 - value.e, 0) };
}

export function roundToDecimalPlaces(
  number: Decimal,
  decimalCount: number,
  rule: RoundingRule,
): RoundedNumber {
  return { value: number.toDecimalPlaces(decimalCount, ROUNDING_MODES[rule]), decimalCount };
}

export function roundToMultiple(
  number: Decimal,
  multiple: Decimal,
  rule: RoundingRule,
): RoundedNumber {
  if (multiple.precision() > MAX_ROUNDING_DIGITS) {
    throw new InputError(`Use a decimal of at most ${MAX_ROUNDING_DIGITS} digits`, 'multiple');
  }
  return {
    value: number.toNearest(multiple, ROUNDING_MODES[rule]),
    decimalCount: multiple.decimalPlaces(),
  };
}

export function convertToScientific(value: Decimal, digitCount: number): ExponentNotation {
  const [mantissa, exponent] = value.toExponential(digitCount - 1).split('e');
  return { mantissa, exponent: Number(exponent) };
}

/** Returns the notation whose exponent is a multiple of 3. */
export function convertToEngineering(value: Decimal, digitCount: number): ExponentNotation {
  const scientific = convertToScientific(value, digitCount);
  const exponent = Math.floor(scientific.exponent / 3) * 3;
  const shift = scientific.exponent - exponent;
  const mantissa = new Decimal(`${scientific.mantissa}e${shift}`);
  return { mantissa: mantissa.toFixed(Math.max(digitCount - 1 - shift, 0)), exponent };
}
