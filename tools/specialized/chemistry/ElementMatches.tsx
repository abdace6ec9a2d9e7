import { FlatList, View } from 'react-native';

import { AccentProvider } from '@/components/AccentProvider';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import type { ChemicalElement } from '@/lib/chemistry/elements';

import { CATEGORY_COLORS } from './categoryColors';

function MatchButton({ element, onPress }: { element: ChemicalElement; onPress: () => void }) {
  const styles = useStyles();
  return (
    <Touchable
      label={`Show ${element.name}`}
      onPress={onPress}
      style={[styles.item, styles.button]}
    >
      <AppText variant="caption">{element.number}</AppText>
      <AppText variant="title" color="primary">
        {element.symbol}
      </AppText>
      <AppText variant="strong">{element.name}</AppText>
    </Touchable>
  );
}

type ElementMatchesProps = {
  elements: readonly ChemicalElement[];
  onSelect: (element: ChemicalElement) => void;
};

/** The search results, in one scrolling row that leaves the table visible. */
export function ElementMatches({ elements, onSelect }: ElementMatchesProps) {
  const styles = useStyles();
  return (
    <FlatList
      horizontal
      data={elements}
      keyExtractor={({ symbol }) => symbol}
      renderItem={({ item }) => (
        <AccentProvider accent={CATEGORY_COLORS[item.category].accent}>
          <MatchButton element={item} onPress={() => onSelect(item)} />
        </AccentProvider>
      )}
      ListEmptyComponent={
        <View style={styles.item}>
          <AppText role="alert">No element found. Try iron, Fe or 26.</AppText>
        </View>
      }
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  item: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET_SIZE },
  button: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
