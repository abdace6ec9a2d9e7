import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatSuperscript } from '@/lib/text/mathNotation';

import { getAbsoluteValue } from './gcd';
import { formatInRadix, type RadixInteger } from './radix';

/** A conversion from or to more digits has no steps. */
const MAX_DIGIT_COUNT = 16;

function buildToDecimalSteps(
  magnitude: bigint,
  radix: number,
  { formatInteger }: NumberFormatter,
): string[] {
  const digits = formatInRadix(magnitude, radix);
  const terms = Array.from(digits).map(
    (digit, index) =>
      `${parseInt(digit, radix)} × ${radix}${formatSuperscript(digits.length - 1 - index)}`,
  );
  return [`Add the place values of ${digits}:\n${terms.join(' + ')} = ${formatInteger(magnitude)}`];
}

function buildFromDecimalSteps(
  magnitude: bigint,
  radix: number,
  { formatInteger }: NumberFormatter,
): string[] {
  const digits = formatInRadix(magnitude, radix);
  const divisor = BigInt(radix);
  const lines = [`Divide by ${radix} until 0 is left:`];
  for (let dividend = magnitude; dividend > 0n; dividend /= divisor) {
    const remainder = dividend % divisor;
    const letterText = remainder < 10n ? '' : ` (${formatInRadix(remainder, radix)})`;
    lines.push(
      `${formatInteger(dividend)} ÷ ${radix} = ${formatInteger(dividend / divisor)} remainder ${remainder}${letterText}`,
    );
  }
  return [lines.join('\n'), `Read the remainders upward:\n${digits}`];
}

/** Converts by way of base 10. */
export function buildRadixSteps(
  { value, radix }: RadixInteger,
  targetRadix: number,
  formatter: NumberFormatter,
): string[] {
  if (value === 0n || radix === targetRadix) return [];
  const magnitude = getAbsoluteValue(value);
  const hasSteps = (otherRadix: number) =>
    otherRadix !== 10 && formatInRadix(magnitude, otherRadix).length <= MAX_DIGIT_COUNT;
  const steps = [
    ...(hasSteps(radix) ? buildToDecimalSteps(magnitude, radix, formatter) : []),
    ...(hasSteps(targetRadix) ? buildFromDecimalSteps(magnitude, targetRadix, formatter) : []),
  ];
  return value < 0n && steps.length > 0 ? [...steps, 'Keep the minus sign'] : steps;
}
