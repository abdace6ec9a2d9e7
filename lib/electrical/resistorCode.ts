import { calculatePercentOf } from '@/lib/arithmetic/percentage';
import { InputError } from '@/lib/InputError';
import { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatWithSiPrefix } from '@/lib/units/formatWithSiPrefix';

import { DIGIT_BANDS, MULTIPLIER_BANDS, type Band } from './resistorBands';
import { findAdjacentValues, splitSignificand } from './significand';

export type ValueBands = { digits: Band[]; multiplier: Band };

const EXPONENTS = MULTIPLIER_BANDS.map(({ value }) => value);

export function formatResistance(ohms: Decimal, { formatExact }: NumberFormatter): string {
  return formatWithSiPrefix(ohms, 'Ω', formatExact);
}

export function joinDigits(digits: readonly Band[]): string {
  return digits.map(({ value }) => value).join('');
}

/** In ohms. */
export function decodeResistance({ digits, multiplier }: ValueBands): Decimal {
  return new Decimal(`${joinDigits(digits)}e${multiplier.value}`);
}

/** Returns the least and the greatest resistance within `tolerancePercent`. */
export function calculateResistanceRange(ohms: Decimal, tolerancePercent: number): Decimal[] {
  const deviation = calculatePercentOf(new Decimal(tolerancePercent), ohms);
  return [ohms.minus(deviation), ohms.plus(deviation)];
}

function describeAlternatives(
  ohms: Decimal,
  digitCount: number,
  formatter: NumberFormatter,
): string {
  const minOhms = new Decimal(`${10 ** (digitCount - 1)}e${Math.min(...EXPONENTS)}`);
  const maxOhms = new Decimal(`${10 ** digitCount - 1}e${Math.max(...EXPONENTS)}`);
  if (ohms.lessThan(minOhms) || ohms.greaterThan(maxOhms)) {
    return `They cover ${formatResistance(minOhms, formatter)} to ${formatResistance(maxOhms, formatter)}.`;
  }
  const [lower, upper] = findAdjacentValues(ohms, digitCount).map((value) =>
    formatResistance(value, formatter),
  );
  return findValueBands(ohms, 3)
    ? `Choose 5 bands, or use ${lower} or ${upper}.`
    : `The nearest are ${lower} and ${upper}.`;
}

function findValueBands(ohms: Decimal, digitCount: number): ValueBands | null {
  const parts = splitSignificand(ohms, digitCount);
  const multiplier = MULTIPLIER_BANDS.find(({ value }) => value === parts?.exponent);
  if (!parts || !multiplier) return null;
  return { digits: [...parts.digits].map((digit) => DIGIT_BANDS[Number(digit)]), multiplier };
}

/** Throws an InputError when `bandCount` bands (4, 5 or 6) cannot show `ohms` exactly. */
export function encodeResistance(
  ohms: Decimal,
  bandCount: number,
  formatter: NumberFormatter,
): ValueBands {
  if (ohms.isZero()) throw new InputError('A 0 Ω resistor has a single black band.');
  const digitCount = bandCount === 4 ? 2 : 3;
  const bands = findValueBands(ohms, digitCount);
  if (bands) return bands;
  const alternatives = describeAlternatives(ohms, digitCount, formatter);
  throw new InputError(
    `${bandCount} bands cannot show ${formatResistance(ohms, formatter)}. ${alternatives}`,
  );
}
