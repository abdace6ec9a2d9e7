import type Fraction from 'fraction.js';

import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatAsDecimal, formatInFull } from '@/lib/rational/formatFraction';
import { formatOperand } from '@/lib/text/mathNotation';

import { scaleRatio, simplifyRatio, splitTotal, type Ratio } from './ratio';

function formatDivision(dividend: Fraction, divisor: Fraction, formatter: NumberFormatter): string {
  const operands = [dividend, divisor].map((term) => formatOperand(formatInFull(term, formatter)));
  return `${operands.join(' ÷ ')} = ${formatInFull(dividend.div(divisor), formatter)}`;
}

/** Returns exact text such as "16:9" or "1/3:0.5". */
export function formatRatio(ratio: Ratio, formatter: NumberFormatter): string {
  return ratio.map((term) => formatInFull(term, formatter)).join(':');
}

export function formatRoundedRatio(ratio: Ratio, formatter: NumberFormatter): string {
  return ratio.map((term) => formatAsDecimal(term, formatter)).join(' : ');
}

function formatScaling(ratio: Ratio, factor: Fraction, formatter: NumberFormatter): string {
  return [ratio, scaleRatio(ratio, factor)]
    .map((terms) => terms.map((term) => formatInFull(term, formatter)).join(' : '))
    .join(' = ');
}

export function describeScaleStep(
  ratio: Ratio,
  factor: Fraction,
  formatter: NumberFormatter,
): string {
  return `Multiply each term by ${formatInFull(factor, formatter)}:\n${formatScaling(ratio, factor, formatter)}`;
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
  const termTexts = integerRatio.map((term) => formatInFull(term, formatter));
  const termList = `${formatter.formatList(termTexts.slice(0, -1))} and ${termTexts[termTexts.length - 1]}`;
  const divisorText = formatInFull(divisor, formatter);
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
  const sumText = ratio.map((term) => formatInFull(term, formatter)).join(' + ');
  return [
    `Count the parts:\n${sumText} = ${formatInFull(partCount, formatter)}`,
    `Find one part:\n${formatDivision(total, partCount, formatter)}`,
    describeScaleStep(ratio, partSize, formatter),
  ];
}
