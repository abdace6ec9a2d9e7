import { ToolForm } from '@/components/form/ToolForm';
import type { ToolResult } from '@/components/results/toolResult';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { countPermutations, type Selection } from '@/lib/combinatorics/counting';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatSuperscript } from '@/lib/text/mathNotation';

import { formatFallingProduct } from './combinatorics/formatFallingProduct';
import { buildSelectionResult, createSelectionFields } from './combinatorics/selectionForm';

const fields = createSelectionFields({ itemCount: '10', chosenCount: '3' });

function buildSteps(
  { itemCount, chosenCount, allowsRepetition }: Selection,
  formatter: NumberFormatter,
): string[] {
  const itemText = formatter.formatInteger(itemCount);
  if (allowsRepetition) {
    return [
      `Every choice is out of all ${itemText}, which gives ${itemText}${formatSuperscript(chosenCount)}`,
    ];
  }
  const remainingText = formatter.formatInteger(itemCount - chosenCount);
  return [
    `${itemText}! ÷ ${remainingText}!`,
    `Cancel ${remainingText}! to get ${formatFallingProduct(itemCount, chosenCount, formatter)}`,
  ];
}

function buildPermutationsResult(selection: Selection, formatter: NumberFormatter): ToolResult {
  const count = countPermutations(selection);
  return {
    ...buildSelectionResult('P', selection, count, formatter),
    formula: selection.allowsRepetition
      ? 'Ways = n × n × … × n, r times'
      : 'P(n, r) = n! ÷ (n − r)!',
    steps: count === null ? [] : buildSteps(selection, formatter),
    explanation:
      'Permutations count the ways to choose r out of n items when the order matters, as with the medals in a race.',
  };
}

export default function PermutationsScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} fields={fields} buildResult={buildPermutationsResult} />;
}
