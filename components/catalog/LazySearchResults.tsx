import { useEffect, useState, type ComponentType } from 'react';

import { SearchResults } from './SearchResults';
import type { SearchResultsWithAnswerProps } from './SearchResultsWithAnswer';

/** A conversion names two units, so a single word is never one. */
const SINGLE_WORD_PATTERN = /^\s*[a-z]*\s*$/i;

type LoadState = { Results?: ComponentType<SearchResultsWithAnswerProps> };

/** Lists the matching tools at once, and loads the conversion data when a query first needs it. */
export function LazySearchResults({ query, tools, ...resultsProps }: SearchResultsWithAnswerProps) {
  const [{ Results }, setLoadState] = useState<LoadState>({});
  const isLoading = !Results && !SINGLE_WORD_PATTERN.test(query);

  useEffect(() => {
    if (!isLoading) return;
    void import('./SearchResultsWithAnswer').then((resultsModule) =>
      setLoadState({ Results: resultsModule.default }),
    );
  }, [isLoading]);

  if (Results) return <Results query={query} tools={tools} {...resultsProps} />;
  if (isLoading && resultsProps.matches.length === 0) return null;
  return <SearchResults {...resultsProps} />;
}
