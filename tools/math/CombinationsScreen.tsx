import { ToolForm } from '@/components/form/ToolForm';
import type { ToolResult } from '@/components/results/toolResult';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { countCombinations, type Selection } from '@/lib/combinatorics/counting';
import { buildCombinationSteps } from '@/lib/combinatorics/countingSteps';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { buildSelectionResult, createSelectionFields } from './combinatorics/selectionForm';

const fields = createSelectionFields({ itemCount: '52', chosenCount: '5' });

const METHOD = {
  symbol: 'C',
  countSelections: countCombinations,
  buildSteps: buildCombinationSteps,
} as const;

function buildCombinationsResult(selection: Selection, formatter: NumberFormatter): ToolResult {
  return {
    ...buildSelectionResult(METHOD, selection, formatter),
    formula: selection.allowsRepetition
      ? 'Ways = (n + r − 1)! ÷ (r! × (n − 1)!)'
      : 'C(n, r) = n! ÷ (r! × (n − r)!)',
    explanation:
      'Combinations count the ways to choose r out of n items when the order does not matter, as in a hand of cards.',
  };
}

export default function CombinationsScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} fields={fields} buildResult={buildCombinationsResult} />;
}
