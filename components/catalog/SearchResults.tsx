import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import type { Tool } from '@/lib/catalog/tool';

import { ToolGrid } from './ToolGrid';

export type SearchResultsProps = {
  matches: readonly Tool[];
  answer?: ReactElement;
  onOpenTool: (toolId: string) => void;
  onShowAll: () => void;
};

export function SearchResults({ matches, answer, onOpenTool, onShowAll }: SearchResultsProps) {
  if (matches.length === 0 && !answer) {
    return (
      <EmptyState
        icon="search-outline"
        title="No tools found"
        description="Try another word, or a conversion such as “12 ft to m”."
        actionLabel="Show all tools"
        onAction={onShowAll}
      />
    );
  }
  return (
    <ToolGrid
      header={answer}
      sections={[{ title: 'Results', tools: matches }]}
      onOpenTool={onOpenTool}
    />
  );
}
