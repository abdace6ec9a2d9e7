import { ToolForm } from '@/components/form/ToolForm';
import type { ToolResult } from '@/components/results/toolResult';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { countPermutations, type Selection } from '@/lib/combinatorics/counting';
import { buildPermutationSteps } from '@/lib/combinatorics/countingSteps';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { buildSelectionResult, createSelectionFields } from './combinatorics/selectionForm';

const fields = createSelectionFields({ itemCount: '10', chosenCount: '3' });

const METHOD = {
  symbol: 'P',
  countSelections: countPermutations,
  buildSteps: buildPermutationSteps,
} as const;

function buildPermutationsResult(selection: Selection, formatter: NumberFormatter): ToolResult {
  return {
    ...buildSelectionResult(METHOD, selection, formatter),
    formula: selection.allowsRepetition
      ? 'Ways = n × n × … × n, r times'
      : 'P(n, r) = n! ÷ (n − r)!',
    explanation:
      'Permutations count the ways to choose r out of n items when the order matters, as with the medals in a race.',
  };
}

export default function PermutationsScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} fields={fields} buildResult={buildPermutationsResult} />;
}
