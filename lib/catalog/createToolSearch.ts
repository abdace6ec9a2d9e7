import { createSearch } from '@/lib/text/createSearch';

import type { Tool } from './tool';

export function createToolSearch(tools: readonly Tool[]) {
  return createSearch(tools, ({ name, keywords, description }) => ({
    name,
    keywords: [...keywords, description],
  }));
}
