import { InputError } from '@/lib/InputError';
import { clampNumber } from '@/lib/number/clampNumber';
import type { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { MULTIPLIER_EXPONENTS } from './decodeCapacitor';
import { formatCapacitance } from './formatCapacitance';
import { findAdjacentValues, splitSignificand } from './significand';

const DIGIT_COUNT = 2;
const MIN_PICOFARADS = '0.1';
const MAX_PICOFARADS = '99e7';
const PREFIX_LETTERS = ['p', 'n', 'µ'];

/** Returns the three-digit code, or throws an InputError when none equals `picofarads`. */
export function encodeCapacitor(picofarads: Decimal, formatter: NumberFormatter): string {
  const messageStart = `${formatCapacitance(picofarads, formatter)} has no three-digit code.`;
  if (picofarads.lessThan(MIN_PICOFARADS) || picofarads.greaterThan(MAX_PICOFARADS)) {
    throw new InputError(
      `${messageStart} Codes cover ${formatter.formatExact(MIN_PICOFARADS)} pF to 990 µF.`,
    );
  }
  const parts = splitSignificand(picofarads, DIGIT_COUNT);
  if (!parts) {
    const [lower, upper] = findAdjacentValues(picofarads, DIGIT_COUNT).map(
      (value) => `${formatCapacitance(value, formatter)} (${encodeCapacitor(value, formatter)})`,
    );
    throw new InputError(`${messageStart} The nearest are ${lower} and ${upper}.`);
  }
  return `${parts.digits}${MULTIPLIER_EXPONENTS.indexOf(parts.exponent)}`;
}

/** Returns the IEC 60062 code whose letter is the decimal point, such as 4n7. */
export function formatLetterCode(picofarads: Decimal): string {
  const prefixIndex = clampNumber(Math.floor(picofarads.e / 3), 0, PREFIX_LETTERS.length - 1);
  const [integerDigits, fractionDigits = ''] = picofarads
    .dividedBy(1000 ** prefixIndex)
    .toFixed()
    .split('.');
  return (
    (integerDigits === '0' ? '' : integerDigits) + PREFIX_LETTERS[prefixIndex] + fractionDigits
  );
}
