import { createIntegerField } from '@/components/form/fields/numberFields';
import { createSwitchField } from '@/components/form/fields/switchField';
import { MAX_ITEM_COUNT, type Count, type Selection } from '@/lib/combinatorics/counting';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { buildCountResult, type CountResult } from './buildCountResult';

const COUNT_OPTIONS = { min: 0, max: MAX_ITEM_COUNT, width: 'half' } as const;

export function createSelectionFields(initialValues: { itemCount: string; chosenCount: string }) {
  return {
    itemCount: createIntegerField({
      ...COUNT_OPTIONS,
      label: 'n',
      suffix: 'items',
      initialValue: initialValues.itemCount,
    }),
    chosenCount: createIntegerField({
      ...COUNT_OPTIONS,
      label: 'r',
      suffix: 'chosen',
      initialValue: initialValues.chosenCount,
    }),
    allowsRepetition: createSwitchField({
      label: 'With repetition',
      description: 'An item can be chosen again',
    }),
  };
}

export function buildSelectionResult(
  symbol: 'C' | 'P',
  { itemCount, chosenCount, allowsRepetition }: Selection,
  count: Count,
  formatter: NumberFormatter,
): CountResult {
  const { formatInteger, formatList } = formatter;
  const notation = `${symbol}(${formatList([itemCount, chosenCount].map(String))})`;
  const label = allowsRepetition ? `${notation} with repetition` : notation;
  if (count !== null) return buildCountResult(label, count, formatter);
  return {
    primary: { label, value: '0' },
    caption: `There is no way to choose ${formatInteger(chosenCount)} out of ${formatInteger(itemCount)}.`,
    tiles: [],
  };
}
