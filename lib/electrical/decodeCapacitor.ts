import { InputError } from '@/lib/InputError';
import { Decimal } from '@/lib/number/decimal';
import { normalizeCharacters } from '@/lib/number/normalizeCharacters';
import type { NumberFormat } from '@/lib/number/numberFormat';
import { parseDecimal } from '@/lib/number/parseDecimal';

import { getRatedVoltage, getTolerance, type CapacitorTolerance } from './capacitorRatings';

/** The capacitance is `significand` × 10^`exponent` picofarads. */
type CodeParts = {
  significand: Decimal;
  exponent: number;
  toleranceLetter?: string;
  voltageCode?: string;
  isAmbiguous?: boolean;
};

type CapacitorMarking = {
  significand: Decimal;
  /** In picofarads. */
  multiplier: Decimal;
  picofarads: Decimal;
  tolerance: CapacitorTolerance | null;
  ratedVoltage: number | null;
  /** The picofarads of a code such as 470 when its last digit is not a multiplier. */
  literalPicofarads: Decimal | null;
};

/** The power of ten that each third digit stands for. */
export const MULTIPLIER_EXPONENTS = [0, 1, 2, 3, 4, 5, 6, 7, -2, -1];

const LETTER_EXPONENTS: Record<string, number> = { R: 0, P: 0, N: 3, U: 6, M: 9 };

/** Each captures a code and the volts that follow it. */
const PRINTED_VOLTAGE_PATTERNS = [
  // 104M100, 47N63 and 1UF50V, but not 2A104 or 4N75, whose letter is at index 1.
  /^(.{2,}[A-Z])([1-9]\d{1,3})V?$/,
  // 4N7 63 and 4U7 50V.
  /^(\d*[RPNU]\d+) ([1-9]\d{1,3})V?$/,
  // 1U50V.
  /^([1-9][NU])([1-9]\d{1,3})V$/,
  // 1U63 and 1N100: these digits are common voltages, and the decimals of no standard value.
  /^([1-9][NU])(63|100|250|400|630)$/,
];

/** Matches 104, 104K and 2A104J. */
function matchThreeDigitCode(code: string): CodeParts | null {
  // A leading 0 is used only as in 050, so 047 is more likely 0.047 µF without its point.
  const match = /^(\d[A-Z])?([1-9]\d\d|0\d0)([A-Z])?$/.exec(code);
  if (!match) return null;
  const [, voltageCode, digits, toleranceLetter] = match;
  const exponent = MULTIPLIER_EXPONENTS[Number(digits[2])];
  return {
    significand: new Decimal(digits.slice(0, 2)),
    exponent,
    toleranceLetter,
    voltageCode,
    isAmbiguous: /^[1-9]\d0$/.test(digits),
  };
}

/** Matches 47 and 47J. */
function matchPicofaradCode(code: string): CodeParts | null {
  const match = /^(\d\d?)([A-Z])?$/.exec(code);
  return match && { significand: new Decimal(match[1]), exponent: 0, toleranceLetter: match[2] };
}

/** Matches 4R7, 4N7K and N47, whose letter is the decimal point. */
function matchLetterCode(code: string): CodeParts | null {
  const match = /^(\d{0,3})([RPNUM])(\d{1,3})([A-Z])?$/.exec(code);
  if (!match) return null;
  const [, integerDigits, letter, fractionDigits, toleranceLetter] = match;
  const significand = new Decimal(`${integerDigits}.${fractionDigits}`);
  return { significand, exponent: LETTER_EXPONENTS[letter], toleranceLetter };
}

/** Matches 100N, 47NK and 0.1UF. An M without F is a tolerance letter. */
function matchValueWithUnit(code: string, numberFormat: NumberFormat): CodeParts | null {
  const match = /^([\d.,]+)(R|[PNU]F?|MF)([A-Z])?$/.exec(code);
  if (!match) return null;
  const [, numberText, unit, toleranceLetter] = match;
  if (unit === 'MF') {
    throw new InputError('On older parts MF and MFD mean µF, not mF. Enter the value in uF.');
  }
  // P and N are also tolerance letters, and a value of three digits ends in 0.
  if (/^\d\d[1-9][PN]$/.test(code)) {
    throw new InputError(
      `${unit} may be a unit or a tolerance. Enter ${numberText} for the code, or ${numberText}${unit.toLowerCase()}F for the value.`,
    );
  }
  const significand = parseDecimal(numberText, numberFormat);
  return significand && { significand, exponent: LETTER_EXPONENTS[unit[0]], toleranceLetter };
}

/** Keeps a space only between two digits, where it may separate the code from a voltage. */
function normalizeMarking(text: string): string {
  // Both the micro sign and the Greek mu become U+039C in upper case.
  return normalizeCharacters(text)
    .toUpperCase()
    .replace(/\u039c/g, 'U')
    .replace(/\s+/g, ' ')
    .replace(/ ?([^\d ]) ?/g, '$1')
    .trim();
}

function splitPrintedVoltage(marking: string): { code: string; printedVoltage: number | null } {
  const match = PRINTED_VOLTAGE_PATTERNS.map((pattern) => pattern.exec(marking)).find(Boolean);
  return {
    code: (match ? match[1] : marking).replace(/ /g, ''),
    printedVoltage: match ? Number(match[2]) : null,
  };
}

/** Reads a marking in any letter case, or throws an InputError. */
export function decodeCapacitor(text: string, numberFormat: NumberFormat): CapacitorMarking {
  const { code, printedVoltage } = splitPrintedVoltage(normalizeMarking(text));
  const parts =
    matchValueWithUnit(code, numberFormat) ??
    matchThreeDigitCode(code) ??
    matchLetterCode(code) ??
    matchPicofaradCode(code);
  if (!parts) {
    throw new InputError(
      'Enter a code such as 104K or 4n7, or a value with its unit, such as 0.1uF',
    );
  }

  const { significand, exponent, toleranceLetter, voltageCode } = parts;
  if (significand.isZero()) throw new InputError('This code stands for 0 pF. Check its digits.');
  const multiplier = new Decimal(`1e${exponent}`);
  const picofarads = significand.times(multiplier);
  return {
    significand,
    multiplier,
    picofarads,
    tolerance: toleranceLetter ? getTolerance(toleranceLetter, picofarads) : null,
    ratedVoltage: voltageCode ? getRatedVoltage(voltageCode) : printedVoltage,
    literalPicofarads: parts.isAmbiguous ? picofarads.times(10) : null,
  };
}
