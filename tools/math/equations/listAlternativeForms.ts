import type { ResultItem } from '@/components/results/toolResult';
import type { Notation } from '@/lib/algebra/formatRoots';

/** Returns the decimal and the fraction form of an answer, where they differ from the compact one. */
export function listAlternativeForms(formatAnswer: (notation: Notation) => string): ResultItem[] {
  const compactText = formatAnswer('compact');
  return [
    { label: 'As decimals', value: formatAnswer('decimal') },
    { label: 'As fractions', value: formatAnswer('fraction') },
  ].filter(({ value }) => value !== compactText);
}
