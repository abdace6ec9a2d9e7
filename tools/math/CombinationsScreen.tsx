import { ToolForm } from '@/components/form/ToolForm';
import type { ToolResult } from '@/components/results/toolResult';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { countCombinations, type Selection } from '@/lib/combinatorics/counting';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { formatFallingProduct } from './combinatorics/formatFallingProduct';
import { buildSelectionResult, createSelectionFields } from './combinatorics/selectionForm';

const fields = createSelectionFields({ itemCount: '52', chosenCount: '5' });

function buildSteps(
  { itemCount, chosenCount, allowsRepetition }: Selection,
  formatter: NumberFormatter,
): string[] {
  if (chosenCount === 0) return ['There is exactly one way to choose nothing.'];
  const { formatInteger } = formatter;
  const totalCount = allowsRepetition ? itemCount + chosenCount - 1 : itemCount;
  const remainingText = formatInteger(totalCount - chosenCount);
  return [
    `${formatInteger(totalCount)}! ÷ (${formatInteger(chosenCount)}! × ${remainingText}!)`,
    `Cancel ${remainingText}! to get (${formatFallingProduct(totalCount, chosenCount, formatter)}) ÷ (${formatFallingProduct(chosenCount, chosenCount, formatter)})`,
  ];
}

function buildCombinationsResult(selection: Selection, formatter: NumberFormatter): ToolResult {
  const count = countCombinations(selection);
  return {
    ...buildSelectionResult('C', selection, count, formatter),
    formula: selection.allowsRepetition
      ? 'Ways = (n + r − 1)! ÷ (r! × (n − 1)!)'
      : 'C(n, r) = n! ÷ (r! × (n − r)!)',
    steps: count === null ? [] : buildSteps(selection, formatter),
    explanation:
      'Combinations count the ways to choose r out of n items when the order does not matter, as in a hand of cards.',
  };
}

export default function CombinationsScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} fields={fields} buildResult={buildCombinationsResult} />;
}
