import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SectionHeading } from '@/components/SectionHeading';
import { Touchable } from '@/components/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

type EquivalentGridProps = {
  title: string;
  equivalents: readonly { id: string; name: string; text: string }[];
  targetId: string;
  onSelectTarget: (id: string) => void;
};

/** One amount in several units, two to a row. A long value takes a whole row. */
export function EquivalentGrid({
  title,
  equivalents,
  targetId,
  onSelectTarget,
}: EquivalentGridProps) {
  const styles = useStyles();
  return (
    <>
      <SectionHeading title={title} />
      <View style={styles.grid}>
        {equivalents.map(({ id, name, text }) => {
          const isTarget = id === targetId;
          return (
            <Touchable
              key={id}
              label={`${name}: ${text}`}
              accessibilityHint="Converts to this"
              onPress={() => onSelectTarget(id)}
              style={[styles.tile, isTarget && styles.targetTile]}
            >
              <AppText variant="strong" color={isTarget ? 'primary' : 'text'}>
                {text}
              </AppText>
              <AppText variant="caption" color={isTarget ? 'primary' : 'secondaryText'}>
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    minWidth: '34%',
    maxWidth: '100%',
    padding: SPACING.md,
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  targetTile: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
