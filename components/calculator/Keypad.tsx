import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CalculatorMode } from '@/lib/expression/editor/calculatorMode';
import { editExpression } from '@/store/calculatorThunks';
import { useAppDispatch } from '@/store/hooks';

import { CalculatorKey } from './CalculatorKey';
import { getKeypadRows, isModifierKey, type KeypadKey, type Modifiers } from './keypadLayouts';

type KeypadProps = { mode: CalculatorMode; isLandscape: boolean };

/** Dispatches to the editor without subscribing to it, so that a key press re-renders no key. */
export const Keypad = memo(function Keypad({ mode, isLandscape }: KeypadProps) {
  const dispatch = useAppDispatch();
  const [modifiers, setModifiers] = useState<Modifiers>({ second: false, hyperbolic: false });

  function pressKey(key: KeypadKey) {
    if (isModifierKey(key)) setModifiers({ ...modifiers, [key]: !modifiers[key] });
    else dispatch(editExpression({ type: 'press-key', key }));
  }

  // Keyed by position: a modifier changes the function of a key without remounting it.
  return getKeypadRows(mode, isLandscape, modifiers).map((row, rowIndex) => (
    <View key={rowIndex} style={styles.row}>
      {row.map((key, columnIndex) => (
        <CalculatorKey
          key={columnIndex}
          keyId={key}
          size={mode === 'basic' ? 'large' : 'small'}
          isChecked={isModifierKey(key) ? modifiers[key] : undefined}
          onPress={() => pressKey(key)}
        />
      ))}
    </View>
  ));
});

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
});
