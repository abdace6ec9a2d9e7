import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { selectCalculatorMode } from '@/store/calculatorSlice';
import { useAppSelector } from '@/store/hooks';

import { CalculatorDisplay } from './CalculatorDisplay';
import { KEY_INSET } from './CalculatorKey';
import { Keypad } from './Keypad';
import { MemoryKeys } from './MemoryKeys';

/** In landscape, a lower window has no room for the display above the keys. */
const MIN_STACKED_HEIGHT = 600;

export function Calculator() {
  const mode = useAppSelector(selectCalculatorMode);
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const isSideBySide = isLandscape && height < MIN_STACKED_HEIGHT;

  return (
    <View style={[styles.calculator, isSideBySide && styles.sideBySide]}>
      <View style={styles.displayPane}>
        <View style={styles.display}>
          <CalculatorDisplay />
        </View>
        <MemoryKeys />
      </View>
      <View style={mode === 'basic' ? styles.basicKeypad : styles.scientificKeypad}>
        <Keypad mode={mode} isLandscape={isLandscape} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  calculator: { flex: 1, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  sideBySide: { flexDirection: 'row' },
  displayPane: { flex: 2, minHeight: 192 },
  display: { flex: 1, padding: KEY_INSET },
  basicKeypad: { flex: 3 },
  scientificKeypad: { flex: 3.6 },
});
