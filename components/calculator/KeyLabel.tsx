import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { KEY_DEFINITIONS, type KeyId } from '@/constants/keyDefinitions';
import { convertSeparators } from '@/lib/number/numberFormat';
import { useAppSelector } from '@/store/hooks';
import { selectNumberFormat } from '@/store/settingsSlice';

import { CalculatorText } from './CalculatorText';

type KeyLabelProps = { keyId: KeyId; color: string; fontSize: number };

export function KeyLabel({ keyId, color, fontSize }: KeyLabelProps) {
  const numberFormat = useAppSelector(selectNumberFormat);
  if (keyId === 'backspace') return <Icon name="backspace-outline" size={fontSize} color={color} />;

  const { text, superscript, rootIndex } = KEY_DEFINITIONS[keyId];
  return (
    <View style={styles.label}>
      {rootIndex && <CalculatorText style={[styles.raised, { color }]}>{rootIndex}</CalculatorText>}
      <CalculatorText style={{ color, fontSize }}>
        {convertSeparators(text, numberFormat)}
      </CalculatorText>
      {superscript && (
        <CalculatorText style={[styles.raised, { color }]}>{superscript}</CalculatorText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Taller than any line of text, so that a short key centers its label and does not clip it.
  label: { flexDirection: 'row', alignItems: 'center', height: 60, pointerEvents: 'none' },
  raised: { top: -5, fontSize: 12 },
});
