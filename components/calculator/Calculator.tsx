import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { selectCalculatorMode } from '@/store/calculatorSlice';
import { useAppSelector } from '@/store/hooks';

import { CalculatorDisplay } from './CalculatorDisplay';
import { KEY_INSET } from './CalculatorKey';
import { Keypad } from './Keypad';
import { MemoryKeys } from './MemoryKeys';

export function Calculator() {
  const mode = useAppSelector(selectCalculatorMode);
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;

  return (
    <View style={[styles.calculator, isLandscape && styles.landscape]}>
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
  landscape: { flexDirection: 'row' },
  displayPane: { flex: 2, minHeight: 192 },
  display: { flex: 1, padding: KEY_INSET },
  basicKeypad: { flex: 3 },
  scientificKeypad: { flex: 3.6 },
});
