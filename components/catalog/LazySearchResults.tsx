import { useLazyComponent } from '@/hooks/useLazyComponent';

import { SearchResults } from './SearchResults';
import type { SearchResultsWithAnswerProps } from './SearchResultsWithAnswer';

/** A conversion names two units, so a single word is never one. */
const SINGLE_WORD_PATTERN = /^\s*[a-z]*\s*$/i;

const loadResults = () => import('./SearchResultsWithAnswer');

/** Lists the matching tools at once, and loads the conversion data when a query first needs it. */
export function LazySearchResults({ query, tools, ...resultsProps }: SearchResultsWithAnswerProps) {
  const mayBeConversion = !SINGLE_WORD_PATTERN.test(query);
  const { Component: Results, isLoading } = useLazyComponent(loadResults, mayBeConversion);

  if (Results) return <Results query={query} tools={tools} {...resultsProps} />;
  if (isLoading && resultsProps.matches.length === 0) return null;
  return <SearchResults {...resultsProps} />;
}
