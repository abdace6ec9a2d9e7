import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { openTool } from '@/components/tool/openTool';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useAppTheme } from '@/hooks/useAppTheme';
import type { Tool } from '@/lib/catalog/tool';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

type FavoriteRowProps = {
  tool: Tool;
  isDragging: boolean;
  onDragStart: () => void;
  onDragEnd: () => void;
  onMove: (offset: -1 | 1) => void;
};

export function FavoriteRow({
  tool,
  isDragging,
  onDragStart,
  onDragEnd,
  onMove,
}: FavoriteRowProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <Card style={[styles.card, isDragging && styles.draggedCard]}>
      <Touchable
        testID="favorite-row"
        label={tool.name}
        accessibilityHint={tool.description}
        accessibilityActions={MOVE_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        onPress={() => openTool(tool.id)}
        style={styles.tool}
      >
        <IconTile icon={tool.icon} accent={tool.accent} />
        <View style={styles.text}>
          <AppText variant="strong">{tool.name}</AppText>
          <AppText variant="caption" color="secondaryText">
            {tool.description}
          </AppText>
        </View>
      </Touchable>
      <Touchable
        label={`Drag to reorder ${tool.name}`}
        onPressIn={onDragStart}
        // The press also ends when the list takes over the gesture, which must be granted first.
        onPressOut={() => queueMicrotask(onDragEnd)}
        style={styles.handle}
      >
        <Icon name="reorder-three-outline" size={24} color={colors.secondaryText} />
      </Touchable>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', gap: 0, marginVertical: SPACING.xs, padding: 0 },
  draggedCard: { borderColor: colors.primary },
  tool: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingRight: 0,
  },
  text: { flex: 1 },
  handle: { justifyContent: 'center', paddingHorizontal: SPACING.lg },
}));
