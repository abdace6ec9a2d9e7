import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { replaceItem } from '@/lib/replaceItem';
import { getUnitParts } from '@/lib/units/compoundUnit';
import { changeInputUnit, type QuantityInput } from '@/lib/units/quantityInput';
import { getUnit, type Quantity } from '@/lib/units/unit';

import { createUnitOption } from './createUnitOption';
import type { ControlProps } from './field';
import { FieldFrame } from './FieldFrame';
import { GroupingHints } from './GroupingHint';
import { NumberInput } from './NumberInput';
import { UnitPicker } from './UnitPicker';

type QuantityControlProps = ControlProps<QuantityInput> & { quantity: Quantity; isSigned: boolean };

/** One number box for each part of the selected unit. The last box holds the unit picker. */
export function QuantityControl({
  label,
  input,
  error,
  onChange,
  placeholder,
  quantity,
  isSigned,
}: QuantityControlProps) {
  const parts = getUnitParts(getUnit(quantity, input.unitId));
  const texts = parts.map((_, index) => input.texts[index] ?? '');

  function changeText(partIndex: number, newText: string) {
    onChange({
      ...input,
      texts: replaceItem(texts, partIndex, newText),
    });
  }

  return (
    <FieldFrame label={label} error={error}>
      <View style={styles.row}>
        {parts.map((part, index) => {
          const isLastPart = index === parts.length - 1;
          return (
            <View key={index} style={styles.part}>
              <NumberInput
                label={parts.length > 1 ? `${label} (${part.symbol})` : label}
                value={texts[index]}
                onChangeText={(text) => changeText(index, text)}
                placeholder={placeholder}
                isInvalid={error !== undefined}
                isSigned={isSigned && index === 0}
                suffix={isLastPart ? undefined : part.symbol}
              >
                {isLastPart && (
                  <UnitPicker
                    label={label}
                    symbol={part.symbol}
                    options={quantity.units.map(createUnitOption)}
                    value={input.unitId}
                    onChange={(unitId) => onChange(changeInputUnit(input, quantity, unitId))}
                  />
                )}
              </NumberInput>
            </View>
          );
        })}
      </View>
      <GroupingHints texts={texts} onChangeText={changeText} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  part: { flex: 1 },
});
