import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/theme';
import type { Tool } from '@/lib/catalog/tool';
import { selectIsFavorite } from '@/store/favoritesSlice';
import { useAppSelector } from '@/store/hooks';

type ToolCardProps = { tool: Tool; onOpen: (toolId: string) => void };

export const ToolCard = memo(function ToolCard({ tool, onOpen }: ToolCardProps) {
  const isFavorite = useAppSelector((state) => selectIsFavorite(state, tool.id));
  return (
    <Touchable
      testID="tool-card"
      label={tool.name}
      accessibilityHint={isFavorite ? `Favorite. ${tool.description}` : tool.description}
      onPress={() => onOpen(tool.id)}
      style={styles.target}
    >
      <Card style={styles.card}>
        <View style={styles.header}>
          <IconTile icon={tool.icon} accent={tool.accent} />
          {isFavorite && <Icon name="star" size={16} />}
        </View>
        <AppText variant="strong">{tool.name}</AppText>
        <AppText variant="caption" color="secondaryText">
          {tool.description}
        </AppText>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  target: { flexGrow: 1 },
  card: { flexGrow: 1, gap: 2, padding: SPACING.md },
  header: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: SPACING.sm },
});
