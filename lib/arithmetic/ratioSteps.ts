import type Fraction from 'fraction.js';

import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatDecimalOrFraction, formatFraction } from '@/lib/rational/formatFraction';
import { convertToDecimal } from '@/lib/rational/fraction';
import { formatOperand } from '@/lib/text/mathNotation';

import { scaleRatio, simplifyRatio, splitTotal, type Ratio } from './ratio';

function formatTerm(term: Fraction, formatter: NumberFormatter): string {
  // formatFraction writes a large integer in full, without an exponent.
  return term.d === 1n ? formatFraction(term, formatter) : formatDecimalOrFraction(term, formatter);
}

function formatDivision(dividend: Fraction, divisor: Fraction, formatter: NumberFormatter): string {
  const operands = [dividend, divisor].map((term) => formatOperand(formatTerm(term, formatter)));
  return `${operands.join(' ÷ ')} = ${formatTerm(dividend.div(divisor), formatter)}`;
}

/** Returns exact text such as "16:9" or "1/3:0.5". */
export function formatRatio(ratio: Ratio, formatter: NumberFormatter): string {
  return ratio.map((term) => formatTerm(term, formatter)).join(':');
}

export function formatRoundedRatio(ratio: Ratio, { formatNumber }: NumberFormatter): string {
  return ratio.map((term) => formatNumber(convertToDecimal(term))).join(' : ');
}

function formatScaling(ratio: Ratio, factor: Fraction, formatter: NumberFormatter): string {
  return [ratio, scaleRatio(ratio, factor)]
    .map((terms) => terms.map((term) => formatTerm(term, formatter)).join(' : '))
    .join(' = ');
}

export function describeScaleStep(
  ratio: Ratio,
  factor: Fraction,
  formatter: NumberFormatter,
): string {
  return `Multiply each term by ${formatTerm(factor, formatter)}:\n${formatScaling(ratio, factor, formatter)}`;
}

export function describeFactorStep(
  newTerm: Fraction,
  factor: Fraction,
  formatter: NumberFormatter,
): string {
  return `Divide the new term by the old one:\n${formatDivision(newTerm, newTerm.div(factor), formatter)}`;
}

export function describeSimplifySteps(ratio: Ratio, formatter: NumberFormatter): string[] {
  const { multiplier, integerRatio, divisor } = simplifyRatio(ratio);
  const termList = integerRatio.map((term) => formatTerm(term, formatter)).join(' and ');
  const divisorText = formatTerm(divisor, formatter);
  return [
    ...(multiplier.equals(1) ? [] : [describeScaleStep(ratio, multiplier, formatter)]),
    `Find the greatest common divisor:\nGCD of ${termList} = ${divisorText}`,
    divisor.equals(1)
      ? `So ${formatRatio(integerRatio, formatter)} is in its simplest form`
      : `Divide each term by ${divisorText}:\n${formatScaling(integerRatio, divisor.inverse(), formatter)}`,
  ];
}

export function describeSplitSteps(
  ratio: Ratio,
  total: Fraction,
  formatter: NumberFormatter,
): string[] {
  const { partCount, partSize } = splitTotal(ratio, total);
  const sumText = ratio.map((term) => formatTerm(term, formatter)).join(' + ');
  return [
    `Count the parts:\n${sumText} = ${formatTerm(partCount, formatter)}`,
    `Find one part:\n${formatDivision(total, partCount, formatter)}`,
    describeScaleStep(ratio, partSize, formatter),
  ];
}
