import { createSearch } from '@/lib/text/createSearch';

import type { Tool } from './tool';

/** People add these to the name of any tool: "mortgage calculator", "convert currency". */
const GENERIC_KEYWORDS = ['calculator', 'calculate', 'converter', 'conversion', 'tool'];

const STOP_WORD_PATTERN = /\b(?:a|an|the|of|for|my)\s/gi;
const INFLECTION_PATTERN = /([a-z]{3})(?:ies|es|s|ing)\b/gi;

/** Search matches the start of a word, so the stem "currenc" of "currencies" finds "currency". */
function stemQuery(query: string): string {
  return query.trim().replace(STOP_WORD_PATTERN, '').replace(INFLECTION_PATTERN, '$1');
}

export function createToolSearch(tools: readonly Tool[]) {
  const createSearchWith = (extraKeywords: readonly string[]) =>
    createSearch(tools, ({ name, keywords, description }) => ({
      name,
      keywords: [...keywords, description, ...extraKeywords],
    }));
  const searchOwnKeywords = createSearchWith([]);
  const searchAllKeywords = createSearchWith(GENERIC_KEYWORDS);

  return function searchTools(query: string): readonly Tool[] {
    const matches = searchOwnKeywords(query);
    return matches.length > 0 ? matches : searchAllKeywords(stemQuery(query));
  };
}
