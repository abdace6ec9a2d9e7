import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { ON_GRADIENT, RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { allowBreaksInNumbers, BODY_LINE_LENGTH } from '@/lib/text/breakOpportunities';

import { getItemDescription, getItemText, type ResultItem } from './toolResult';

/** With a longer value the tiles use a smaller font, so that two still share a row at 360 dp. */
const MAX_SHORT_VALUE_LENGTH = 10;

type ResultTilesProps = { items: ResultItem[]; onCopy: (index: number) => void };

/** Tiles are as wide as their text and wrap to a new row, so a long value is not broken. */
export function ResultTiles({ items, onCopy }: ResultTilesProps) {
  const hasLongValue = items.some((item) => getItemText(item).length > MAX_SHORT_VALUE_LENGTH);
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
          <AppText variant={hasLongValue ? 'strong' : 'value'} color="onGradient">
            {allowBreaksInNumbers(getItemText(item), BODY_LINE_LENGTH)}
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
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: ON_GRADIENT.border,
    backgroundColor: ON_GRADIENT.tile,
  },
});
