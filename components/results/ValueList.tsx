import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Touchable } from '@/components/Touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { allowBreaksInNumbers, BODY_LINE_LENGTH } from '@/lib/text/breakOpportunities';

import { getItemDescription, getItemText, type ResultItem } from './toolResult';

type ValueListProps = {
  items: readonly ResultItem[];
  highlightedIndex?: number;
  /** Tells a screen reader what pressing a row does. */
  pressHint: string;
  onPressItem: (index: number) => void;
};

/** A card of labelled values. A value that does not fit beside its label moves below it. */
export function ValueList({ items, highlightedIndex, pressHint, onPressItem }: ValueListProps) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {items.map((item, index) => {
        const isHighlighted = index === highlightedIndex;
        return (
          <Touchable
            key={index}
            label={getItemDescription(item)}
            accessibilityHint={pressHint}
            onPress={() => onPressItem(index)}
            style={[
              styles.row,
              index > 0 && styles.divider,
              isHighlighted && styles.highlightedRow,
            ]}
          >
            <AppText color={isHighlighted ? 'primary' : 'secondaryText'} style={styles.label}>
              {item.label}
            </AppText>
            <AppText
              variant="strong"
              color={isHighlighted ? 'primary' : 'text'}
              style={styles.value}
            >
              {allowBreaksInNumbers(getItemText(item), BODY_LINE_LENGTH)}
            </AppText>
          </Touchable>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: SPACING.md,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  highlightedRow: { backgroundColor: colors.primaryContainer },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
}));
