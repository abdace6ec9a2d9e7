import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { ON_GRADIENT, RADII, SPACING } from '@/constants/theme';

import { getItemDescription, getItemText, type ResultItem } from './toolResult';

type ResultTilesProps = { items: ResultItem[]; onCopy: (index: number) => void };

/** Tiles are as wide as their text and wrap to a new row, so a long value is not broken. */
export function ResultTiles({ items, onCopy }: ResultTilesProps) {
  return (
    <View style={styles.row}>
      {items.map((item, index) => (
        <Touchable
          key={index}
          label={getItemDescription(item)}
          accessibilityHint="Copies the value"
          onPress={() => onCopy(index)}
          style={styles.tile}
        >
          <AppText variant="value" color="onGradient">
            {getItemText(item)}
          </AppText>
          <AppText variant="caption" color="onGradient">
            {item.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: ON_GRADIENT.border,
    backgroundColor: ON_GRADIENT.tile,
  },
});
