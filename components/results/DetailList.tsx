import { Card } from '@/components/Card';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { getItemDescription, getItemText, type ResultItem } from './toolResult';

type DetailListProps = { items: ResultItem[]; onCopy: (index: number) => void };

export function DetailList({ items, onCopy }: DetailListProps) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {items.map((item, index) => (
        <Touchable
          key={index}
          label={getItemDescription(item)}
          accessibilityHint="Copies the value"
          onPress={() => onCopy(index)}
          style={[styles.row, index > 0 && styles.divider]}
        >
          <AppText color="secondaryText" style={styles.label}>
            {item.label}
          </AppText>
          <AppText variant="strong" style={styles.value}>
            {getItemText(item)}
          </AppText>
        </Touchable>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 0, paddingVertical: 0 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: SPACING.md,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: SPACING.sm,
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
}));
