import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useLayoutSize } from '@/hooks/useLayoutSize';

import { getItemDescription, getItemText, type ResultItem } from './toolResult';

const MAX_FONT_SIZE = 36;
const MIN_FONT_SIZE = 20;
/** The width of a bold tabular digit, relative to the font size. */
const CHARACTER_WIDTH = 0.63;

/** The main value of a result. It shrinks to fit one line and then wraps; it is never cut. */
export function PrimaryValue({ item }: { item: ResultItem }) {
  const { width, onLayout } = useLayoutSize();
  const { fontScale } = useWindowDimensions();
  const text = getItemText(item);
  const lineLength = Math.max(...text.split('\n').map((line) => line.length));
  const fittingSize = Math.floor(width / (lineLength * CHARACTER_WIDTH * fontScale));
  const fontSize =
    width === 0 ? MAX_FONT_SIZE : Math.max(MIN_FONT_SIZE, Math.min(MAX_FONT_SIZE, fittingSize));

  return (
    <View onLayout={onLayout} style={styles.container}>
      <AppText
        testID="primary-result"
        aria-label={getItemDescription(item)}
        variant="display"
        color="onGradient"
        style={{ fontSize }}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', minHeight: 46 },
});
