import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { GradientCard } from '@/components/GradientCard';
import { Icon } from '@/components/Icon';
import { Label } from '@/components/Label';
import { ON_GRADIENT, SPACING } from '@/constants/theme';
import { useLayoutSize } from '@/hooks/useLayoutSize';

import { CopyResultButton } from './CopyResultButton';
import { PrimaryValue } from './PrimaryValue';
import { ResultTiles } from './ResultTiles';
import { getItemDescription, type CopyItem, type ToolResult } from './toolResult';

type ResultPanelProps = {
  result: ToolResult | undefined;
  /** Shown while there is no result. */
  message: string;
  onCopy: CopyItem;
};

export function ResultPanel({ result, message, onCopy }: ResultPanelProps) {
  const { height, onLayout } = useLayoutSize();

  if (!result) {
    // The panel keeps its last height, so that the fields below it do not move.
    return (
      <GradientCard style={[styles.emptyPanel, { minHeight: height }]}>
        <Icon name="alert-circle-outline" size={28} color={ON_GRADIENT.text} />
        <AppText testID="result-message" variant="value" color="onGradient" style={styles.message}>
          {message}
        </AppText>
      </GradientCard>
    );
  }

  const { primary, primaryContent, caption, tiles = [] } = result;
  return (
    <GradientCard onLayout={onLayout} style={styles.panel}>
      <View style={styles.header}>
        <Label color="onGradient" style={styles.label}>
          {primary.label}
        </Label>
        <CopyResultButton onPress={() => onCopy((copied) => copied.primary)} />
      </View>
      {primaryContent ? (
        <View accessible aria-label={getItemDescription(primary)}>
          {primaryContent}
        </View>
      ) : (
        <PrimaryValue item={primary} />
      )}
      {caption !== undefined && <AppText color="onGradient">{caption}</AppText>}
      {tiles.length > 0 && (
        <ResultTiles items={tiles} onCopy={(index) => onCopy((copied) => copied.tiles?.[index])} />
      )}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: SPACING.xs },
  emptyPanel: { alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  message: { textAlign: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: -SPACING.sm,
    zIndex: 1,
  },
  label: { flex: 1, paddingVertical: SPACING.sm },
});
