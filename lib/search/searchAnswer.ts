import type { RateSet } from '@/lib/currency/rateSet';
import type { DateOrder } from '@/lib/datetime/calendarDate';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

export type AnswerOptions = { formatter: NumberFormatter; rateSet: RateSet; dateOrder: DateOrder };

/** A card in the search results. Its numbers are already formatted. */
export type ConversionAnswer = {
  kind: 'conversion';
  /** Both units in full, such as "Foot to Meter". */
  title: string;
  sourceText: string;
  resultText: string;
  note?: string;
  /** The converter that the card opens, and the inputs that it saves for that converter. */
  toolId: string;
  toolInputs: Record<string, unknown>;
};

export type SearchAnswer = ConversionAnswer | { kind: 'error'; message: string };

/** Returns the text that a screen reader speaks. */
export function describeAnswer(answer: SearchAnswer): string {
  if (answer.kind === 'error') return answer.message;
  const { sourceText, resultText, title, note } = answer;
  return [`${sourceText} = ${resultText}`, title, note].filter(Boolean).join('. ');
}
