// `equality` is the text that ends the last step, such as "= 720".

import { createRange } from '@/lib/createRange';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatSuperscript } from '@/lib/text/mathNotation';

import { countCombinationPositions, type Selection } from './counting';

const MAX_WRITTEN_FACTORS = 6;

/** Writes `factorCount` factors that descend from `firstFactor`: "20 × 19 × 18 × … × 1". */
function formatFallingProduct(
  firstFactor: number,
  factorCount: number,
  { formatInteger }: NumberFormatter,
): string {
  if (factorCount === 0) return '1';
  const formatFactor = (index: number) => formatInteger(firstFactor - index);
  const factors =
    factorCount <= MAX_WRITTEN_FACTORS
      ? createRange(factorCount).map(formatFactor)
      : [...createRange(3).map(formatFactor), '…', formatFactor(factorCount - 1)];
  return factors.join(' × ');
}

export function buildFactorialSteps(
  value: number,
  equality: string,
  formatter: NumberFormatter,
): string[] {
  const productText = value < 2 ? '' : ` = ${formatFallingProduct(value, value, formatter)}`;
  return [`${formatter.formatInteger(value)}!${productText} ${equality}`];
}

export function buildCombinationSteps(
  selection: Selection,
  equality: string,
  formatter: NumberFormatter,
): string[] {
  const { formatInteger } = formatter;
  const { chosenCount } = selection;
  const totalCount = countCombinationPositions(selection);
  const remainingCount = totalCount - chosenCount;
  const factorCount = Math.min(chosenCount, remainingCount);
  const [numerator, denominator] = [totalCount, factorCount]
    .map((firstFactor) => formatFallingProduct(firstFactor, factorCount, formatter))
    .map((product) => (factorCount > 1 ? `(${product})` : product));
  return [
    `Put in the values:\n${formatInteger(totalCount)}! ÷ (${formatInteger(chosenCount)}! × ${formatInteger(remainingCount)}!)`,
    `Cancel ${formatInteger(totalCount - factorCount)}! from top and bottom:\n${numerator} ÷ ${denominator} ${equality}`,
  ];
}

export function buildPermutationSteps(
  { itemCount, chosenCount, allowsRepetition }: Selection,
  equality: string,
  formatter: NumberFormatter,
): string[] {
  const itemText = formatter.formatInteger(itemCount);
  if (allowsRepetition) {
    return [
      `Every choice is out of all ${itemText}:\n${itemText}${formatSuperscript(chosenCount)} ${equality}`,
    ];
  }
  const remainingText = formatter.formatInteger(itemCount - chosenCount);
  return [
    `Put in the values:\n${itemText}! ÷ ${remainingText}!`,
    `Cancel ${remainingText}! from top and bottom:\n${formatFallingProduct(itemCount, chosenCount, formatter)} ${equality}`,
  ];
}
