import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useFittingFontSize } from '@/hooks/useFittingFontSize';
import { allowBreaksInNumbers } from '@/lib/text/breakOpportunities';

import { getItemDescription, getItemText, type ResultItem } from './toolResult';

const FIT_OPTIONS = { minSize: 20, maxSize: 36, horizontalPadding: 0 };
/** In characters, at 360 dp and the minimum size. */
const LINE_LENGTH = 26;

/** The main value of a result. It shrinks to fit one line and then wraps; it is never cut. */
export function PrimaryValue({ item }: { item: ResultItem }) {
  const text = getItemText(item);
  const { fontSize, onLayout } = useFittingFontSize(text, FIT_OPTIONS);

  return (
    <View onLayout={onLayout} style={styles.container}>
      <AppText
        testID="primary-result"
        aria-label={getItemDescription(item)}
        variant="display"
        color="onGradient"
        style={{ fontSize }}
      >
        {fontSize === FIT_OPTIONS.minSize ? allowBreaksInNumbers(text, LINE_LENGTH) : text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', minHeight: 46 },
});
