import type { FieldValues } from '@/components/form/field';
import { createIntegerField } from '@/components/form/fields/numberFields';
import { ToolForm } from '@/components/form/ToolForm';
import type { ToolResult } from '@/components/results/toolResult';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import {
  countFactorialTrailingZeros,
  factorizeFactorial,
  MAX_ITEM_COUNT,
} from '@/lib/combinatorics/counting';
import { buildFactorialSteps } from '@/lib/combinatorics/countingSteps';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { buildCountResult } from './combinatorics/buildCountResult';

const fields = {
  value: createIntegerField({
    label: 'n',
    initialValue: '20',
    min: 0,
    max: MAX_ITEM_COUNT,
    presets: ['10', '20', '52', '100', '1000'],
  }),
};

function buildFactorialResult(
  { value }: FieldValues<typeof fields>,
  formatter: NumberFormatter,
): ToolResult {
  const { formatInteger } = formatter;
  const result = buildCountResult(
    `${formatInteger(value)}!`,
    factorizeFactorial(value),
    (equality) => buildFactorialSteps(value, equality, formatter),
    formatter,
  );
  return {
    ...result,
    tiles: [
      ...result.tiles,
      { label: 'Trailing zeros', value: formatInteger(countFactorialTrailingZeros(value)) },
    ],
    formula: 'n! = n × (n − 1) × … × 2 × 1',
    explanation:
      'n! is the number of ways to put n items in order; 0! is 1 by definition. It ends in one zero for each factor 5 that it contains.',
  };
}

export default function FactorialScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} fields={fields} buildResult={buildFactorialResult} />;
}
