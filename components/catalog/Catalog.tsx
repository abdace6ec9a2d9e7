import { memo, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ChipRow } from '@/components/ChipRow';
import type { Option } from '@/components/option';
import { SearchField } from '@/components/SearchField';
import { openTool } from '@/components/tool/openTool';
import { CATEGORIES } from '@/constants/categories';
import { SPACING } from '@/constants/theme';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { CatalogSection } from '@/lib/catalog/catalogRows';
import { createToolSearch } from '@/lib/catalog/createToolSearch';
import type { CategoryId, Tool } from '@/lib/catalog/tool';

import { LazySearchResults } from './LazySearchResults';
import { ToolGrid } from './ToolGrid';

type CategoryFilter = CategoryId | 'all';

const FILTER_OPTIONS: Option<CategoryFilter>[] = [
  { value: 'all', label: 'All' },
  ...CATEGORIES.map(({ id, name }) => ({ value: id, label: name })),
];

const CategoryChips = memo(ChipRow<CategoryFilter>);

function groupByCategory(tools: readonly Tool[], filter: CategoryFilter): CatalogSection[] {
  return CATEGORIES.filter(({ id }) => filter === 'all' || id === filter).map(({ id, name }) => ({
    title: name,
    tools: tools.filter((tool) => tool.categoryId === id),
  }));
}

/** A search always covers every category, so typing and choosing a category undo each other. */
export function Catalog({ tools }: { tools: readonly Tool[] }) {
  const { hasLargeFont } = useWindowLayout();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<CategoryFilter>('all');
  const searchTools = useMemo(() => createToolSearch(tools), [tools]);
  const openFoundTool = useStableCallback((toolId: string) => openTool(toolId, query));

  const isSearching = query.trim() !== '';

  function changeQuery(newQuery: string) {
    setQuery(newQuery);
    setFilter('all');
  }

  const changeFilter = useCallback((newFilter: CategoryFilter) => {
    setQuery('');
    setFilter(newFilter);
  }, []);

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.catalog}>
      <View style={styles.controls}>
        <SearchField
          label="Search tools"
          placeholder={hasLargeFont ? undefined : 'Search tools, or “12 ft to m”'}
          query={query}
          onChange={changeQuery}
        />
        <CategoryChips
          label="Category"
          options={FILTER_OPTIONS}
          value={filter}
          onChange={changeFilter}
        />
      </View>
      {isSearching ? (
        <LazySearchResults
          query={query}
          tools={tools}
          matches={searchTools(query)}
          onOpenTool={openFoundTool}
          onShowAll={() => changeFilter('all')}
        />
      ) : (
        // A new key starts the list at its top.
        <ToolGrid key={filter} sections={groupByCategory(tools, filter)} onOpenTool={openTool} />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  catalog: { flex: 1 },
  controls: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
});
