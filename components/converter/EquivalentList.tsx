import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SectionHeading } from '@/components/SectionHeading';
import { Touchable } from '@/components/Touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

type EquivalentListProps = {
  title: string;
  equivalents: readonly { id: string; name: string; text: string }[];
  targetId: string;
  onSelectTarget: (id: string) => void;
};

/** One amount in several units. A tap on a row makes its unit the target. */
export function EquivalentList({
  title,
  equivalents,
  targetId,
  onSelectTarget,
}: EquivalentListProps) {
  const styles = useStyles();
  return (
    <>
      <SectionHeading title={title} />
      <Card style={styles.card}>
        {equivalents.map(({ id, name, text }, index) => {
          const isTarget = id === targetId;
          return (
            <Touchable
              key={id}
              label={`${name}: ${text}`}
              accessibilityHint={`Converts to ${name}`}
              onPress={() => onSelectTarget(id)}
              style={[styles.row, index > 0 && styles.divider, isTarget && styles.targetRow]}
            >
              <AppText color={isTarget ? 'primary' : 'secondaryText'}>{name}</AppText>
              <AppText variant="strong" color={isTarget ? 'primary' : 'text'} style={styles.value}>
                {text}
              </AppText>
            </Touchable>
          );
        })}
      </Card>
    </>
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
  targetRow: { backgroundColor: colors.primaryContainer },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
}));
