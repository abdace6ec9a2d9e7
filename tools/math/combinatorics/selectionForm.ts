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

type CountingMethod = {
  symbol: 'C' | 'P';
  countSelections: (selection: Selection) => Count;
  buildSteps: (selection: Selection, equality: string, formatter: NumberFormatter) => string[];
};

export function buildSelectionResult(
  { symbol, countSelections, buildSteps }: CountingMethod,
  selection: Selection,
  formatter: NumberFormatter,
): CountResult {
  const { itemCount, chosenCount, allowsRepetition } = selection;
  const { formatInteger, formatList } = formatter;
  const notation = `${symbol}(${formatList([itemCount, chosenCount].map(String))})`;
  const label = allowsRepetition ? `${notation} with repetition` : notation;
  const count = countSelections(selection);
  if (count === null) {
    return {
      primary: { label, value: '0' },
      caption: `There is no way to choose ${formatInteger(chosenCount)} out of ${formatInteger(itemCount)}.`,
      tiles: [],
    };
  }
  const buildCountSteps = (equality: string) =>
    chosenCount === 0
      ? ['There is exactly one way to choose nothing.']
      : buildSteps(selection, equality, formatter);
  return buildCountResult(label, count, buildCountSteps, formatter);
}
