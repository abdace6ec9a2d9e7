import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import DragList from 'react-native-draglist';

import { EmptyState } from '@/components/EmptyState';
import { SPACING } from '@/constants/theme';
import type { Tool } from '@/lib/catalog/tool';
import { clampNumber } from '@/lib/number/clampNumber';
import { moveFavorite } from '@/store/favoritesSlice';
import { useAppDispatch } from '@/store/hooks';

import { FavoriteRow } from './FavoriteRow';

export function FavoriteList({ tools }: { tools: Tool[] }) {
  const dispatch = useAppDispatch();

  function moveTool(fromIndex: number, toIndex: number) {
    const targetIndex = clampNumber(toIndex, 0, tools.length - 1);
    dispatch(moveFavorite({ toolId: tools[fromIndex].id, targetToolId: tools[targetIndex].id }));
  }

  if (tools.length === 0) {
    return (
      <EmptyState
        icon="star-outline"
        title="Star a tool to pin it here"
        description="The star is at the top of every tool."
        actionLabel="Browse tools"
        onAction={() => router.navigate('/tools')}
      />
    );
  }

  return (
    <DragList
      data={tools}
      keyExtractor={(tool) => tool.id}
      onReordered={moveTool}
      containerStyle={styles.container}
      contentContainerStyle={styles.list}
      renderItem={({ item, index, isActive, onDragStart, onDragEnd }) => (
        <FavoriteRow
          tool={item}
          isDragging={isActive}
          onDragStart={onDragStart}
          onDragEnd={onDragEnd}
          onMove={(offset) => moveTool(index, index + offset)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  list: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
