import type { FieldValues } from '@/components/form/field';
import { createMode } from '@/components/form/toolMode';
import type { ToolResult } from '@/components/results/toolResult';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { calculateFibonacciSequence, MAX_FIBONACCI_TERMS } from '@/lib/sequences/fibonacci';

import { createTermCountField } from './sequenceFields';
import { TermTable } from './TermTable';

const fields = { termCount: createTermCountField(MAX_FIBONACCI_TERMS) };

function buildResult(
  { termCount }: FieldValues<typeof fields>,
  { formatInteger, formatNumber }: NumberFormatter,
): ToolResult {
  const createItem = (label: string, integer: bigint) => ({
    label,
    value: formatNumber(integer.toString()),
    copyText: formatInteger(integer),
  });
  const { terms, sum } = calculateFibonacciSequence(termCount);
  const termItem = createItem(`Term ${formatInteger(termCount)}`, terms[termCount - 1]);
  const sumItem = createItem('Sum', sum);
  const roundedItems = [termItem, sumItem].filter(({ value, copyText }) => value !== copyText);
  return {
    primary: termItem,
    tiles: [sumItem],
    details: roundedItems.map(({ label, copyText }) => ({
      label: `${label} in full`,
      value: copyText,
    })),
    content: (
      <TermTable
        termCount={termCount}
        formatTerm={(termNumber, formatter) => formatter.formatInteger(terms[termNumber - 1])}
      />
    ),
    formula: 'F(1) = F(2) = 1\nF(n) = F(n − 1) + F(n − 2)',
    explanation: `Every digit is exact, up to term ${formatInteger(MAX_FIBONACCI_TERMS)}.`,
  };
}

export const fibonacciMode = createMode({
  id: 'fibonacci',
  label: 'Fibonacci',
  fields,
  buildResult,
});
