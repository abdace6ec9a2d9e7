import { useDeferredValue } from 'react';

import { getDeviceDateOrder } from '@/components/date/deviceDateFormat';
import { Notice } from '@/components/Notice';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import { useRateSet } from '@/hooks/useRateSet';
import type { Tool } from '@/lib/catalog/tool';
import { answerQuery } from '@/lib/search/answerQuery';
import { describeAnswer, type SearchAnswer } from '@/lib/search/searchAnswer';

import { AnswerCard } from './AnswerCard';
import { SearchResults, type SearchResultsProps } from './SearchResults';

export type SearchResultsWithAnswerProps = Omit<SearchResultsProps, 'answer'> & {
  query: string;
  tools: readonly Tool[];
};

function renderAnswer(answer: SearchAnswer, tools: readonly Tool[]) {
  if (answer.kind === 'error') return <Notice text={answer.message} />;
  const tool = tools.find(({ id }) => id === answer.toolId);
  return tool && <AnswerCard answer={answer} tool={tool} />;
}

/** Importing this module evaluates the unit tables and the rates, so use LazySearchResults. */
export default function SearchResultsWithAnswer({
  query,
  tools,
  ...resultsProps
}: SearchResultsWithAnswerProps) {
  const formatter = useNumberFormatter();
  const rateSet = useRateSet();
  const answer = answerQuery(query, { formatter, rateSet, dateOrder: getDeviceDateOrder() });
  // Only a change is announced, so the text starts empty for an answer that is there on mount.
  useAnnouncement(useDeferredValue(answer ? describeAnswer(answer) : '', ''));

  return <SearchResults {...resultsProps} answer={answer && renderAnswer(answer, tools)} />;
}
