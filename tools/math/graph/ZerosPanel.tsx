import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { GradientCard } from '@/components/GradientCard';
import { Label } from '@/components/Label';
import { CopyResultButton } from '@/components/results/CopyResultButton';
import { getItemDescription, type ResultItem } from '@/components/results/toolResult';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';

type ZerosPanelProps = {
  title: string;
  /** The zeros of each function. */
  items: ResultItem[];
  /** Shown while `items` is empty. */
  message: string;
  onCopy: () => void;
};

/** A result panel that is short enough to leave the graph and the first field on the screen. */
export function ZerosPanel({ title, items, message, onCopy }: ZerosPanelProps) {
  return (
    <GradientCard style={styles.panel}>
      <View style={styles.header}>
        <Label color="onGradient" style={styles.title}>
          {title}
        </Label>
        {items.length > 0 && <CopyResultButton onPress={onCopy} />}
      </View>
      {items.length === 0 && (
        <AppText variant="title" color="onGradient">
          {message}
        </AppText>
      )}
      {items.map((item) => (
        <View
          key={item.label}
          accessible
          aria-label={`Zeros of ${getItemDescription(item)}`}
          style={styles.row}
        >
          <AppText color="onGradient" style={styles.functionLabel}>
            {item.label}
          </AppText>
          <AppText variant="title" color="onGradient" style={styles.zeros}>
            {item.value}
          </AppText>
        </View>
      ))}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET_SIZE },
  title: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  functionLabel: { minWidth: SPACING.xxl },
  zeros: { flex: 1 },
});
