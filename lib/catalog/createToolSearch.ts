import { createSearch } from '@/lib/text/createSearch';

import type { Tool } from './tool';

/** People add these to the name of any tool: "mortgage calculator", "convert currency". */
const GENERIC_KEYWORDS = ['calculator', 'calculate', 'converter', 'conversion', 'tool'];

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
    return matches.length > 0 ? matches : searchAllKeywords(query);
  };
}
