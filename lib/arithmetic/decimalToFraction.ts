import { InputError } from '@/lib/InputError';
import { calculatePowerOfTen } from '@/lib/integers/decimalScale';
import { normalizeCharacters } from '@/lib/number/normalizeCharacters';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { normalizeNumberLiteral } from '@/lib/number/numberLiteral';
import { parseFieldFraction } from '@/lib/rational/fraction';

import {
  expandToDecimal,
  formatExpansion,
  MAX_PERIOD_DIGITS,
  type DecimalExpansion,
} from './decimalExpansion';
import type { FractionSolution } from './fractionSteps';
import { formatUnreducedFraction } from './unreducedFraction';

/** The closing parenthesis is optional, so that the result shows while the period is typed. */
const REPEATING_DECIMAL_PATTERN = /^([+-]?)([\d., ']*)[.,](\d*) *\((\d+)\)?$/;
const OVERLINED_DIGITS_PATTERN = /(?:\d\u0305)+$/;
const PERIOD_MARK_PATTERN = /[()…]|\.\.|,,/;

function parseRepeatingDecimal(text: string): DecimalExpansion | null {
  const match = REPEATING_DECIMAL_PATTERN.exec(text);
  if (!match) return null;
  const [, sign, integerText, prePeriodDigits, periodDigits] = match;
  const integerDigits = normalizeNumberLiteral(integerText.trim() || '0');
  if (integerDigits === null || integerDigits.includes('.')) return null;
  return {
    isNegative: sign === '-',
    integerDigits,
    prePeriodDigits,
    periodDigits,
    isTruncated: false,
  };
}

/** Parses "0.375" or "0.1(6)", in the dot format. Throws an InputError. */
export function parseExpansion(fieldText: string, formatter: NumberFormatter): DecimalExpansion {
  const text = normalizeCharacters(fieldText)
    .trim()
    .replace(OVERLINED_DIGITS_PATTERN, (digits) => `(${digits.replace(/\D/g, '')})`);
  const expansion = PERIOD_MARK_PATTERN.test(text)
    ? parseRepeatingDecimal(text)
    : expandToDecimal(parseFieldFraction(text));
  if (!expansion) {
    const example = formatter.localizeText('0.1(6)');
    throw new InputError(`Put the repeating digits in parentheses at the end, as in ${example}`);
  }
  if (expansion.isTruncated || expansion.periodDigits.length > MAX_PERIOD_DIGITS) {
    throw new InputError(`Use at most ${MAX_PERIOD_DIGITS} repeating digits`);
  }
  return expansion;
}

/** Returns the power of ten that shifts `digits` before the point, and the resulting integer part. */
function shiftDigits({ isNegative, integerDigits }: DecimalExpansion, digits: string) {
  return {
    scale: calculatePowerOfTen(digits.length),
    integer: BigInt(integerDigits + digits) * (isNegative ? -1n : 1n),
  };
}

export function convertExpansionToFraction(
  expansion: DecimalExpansion,
  formatter: NumberFormatter,
): FractionSolution {
  const { formatInteger } = formatter;
  const { integerDigits, prePeriodDigits, periodDigits } = expansion;
  const decimalText = formatExpansion(expansion, formatter);
  const beforePeriod = shiftDigits(expansion, prePeriodDigits);

  if (periodDigits === '') {
    const result = { numerator: beforePeriod.integer, denominator: beforePeriod.scale };
    const equation = `${decimalText} = ${formatUnreducedFraction(result, formatter)}`;
    return { result, steps: [`Write the digits over a power of ten:\n${equation}`] };
  }

  function formatShiftedEquation(digits: string): string {
    const coefficient = digits && formatInteger(shiftDigits(expansion, digits).scale);
    const shifted = {
      ...expansion,
      integerDigits: String(BigInt(integerDigits + digits)),
      prePeriodDigits: '',
    };
    return `${coefficient}x = ${formatExpansion(shifted, formatter)}`;
  }

  const afterPeriod = shiftDigits(expansion, prePeriodDigits + periodDigits);
  const result = {
    numerator: afterPeriod.integer - beforePeriod.integer,
    denominator: afterPeriod.scale - beforePeriod.scale,
  };
  const equations = [prePeriodDigits + periodDigits, prePeriodDigits].map(formatShiftedEquation);
  return {
    result,
    steps: [
      `Let x = ${decimalText}`,
      `Line up the repeating digits:\n${equations.join('\n')}`,
      `Subtract, so that they cancel:\n${formatInteger(result.denominator)}x = ${formatInteger(result.numerator)}\n` +
        `x = ${formatUnreducedFraction(result, formatter)}`,
    ],
  };
}
