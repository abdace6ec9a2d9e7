import { StyleSheet, View } from 'react-native';

import { accumulateMemory, recallMemory } from '@/store/calculatorThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { clearMemory, selectMemoryValue } from '@/store/memorySlice';

import { CalculatorKey } from './CalculatorKey';

export function MemoryKeys() {
  const dispatch = useAppDispatch();
  const isEmpty = useAppSelector((state) => selectMemoryValue(state) === null);

  return (
    <View style={styles.row}>
      <CalculatorKey
        keyId="memory-clear"
        size="small"
        disabled={isEmpty}
        onPress={() => dispatch(clearMemory())}
      />
      <CalculatorKey
        keyId="memory-recall"
        size="small"
        disabled={isEmpty}
        onPress={() => dispatch(recallMemory())}
      />
      <CalculatorKey
        keyId="memory-add"
        size="small"
        onPress={() => dispatch(accumulateMemory('+'))}
      />
      <CalculatorKey
        keyId="memory-subtract"
        size="small"
        onPress={() => dispatch(accumulateMemory('-'))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', height: 44 },
});
