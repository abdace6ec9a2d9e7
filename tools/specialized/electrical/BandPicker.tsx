import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { useBoxStyles } from '@/components/form/useBoxStyles';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import { useSheet } from '@/hooks/useSheet';
import type { Band, BandColor } from '@/lib/electrical/resistorBands';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { Swatch } from './Swatch';

/** The colors that a band position takes, and how their values read. */
export type BandRole = {
  bands: readonly Band[];
  formatValue: (value: number, formatter: NumberFormatter) => string;
};

type BandPickerProps = BandRole & {
  label: string;
  selectedColor: BandColor;
  onChange: (color: BandColor) => void;
};

/** A field box that opens a sheet of swatches, each with its name and value. */
export function BandPicker({
  label,
  bands,
  formatValue,
  selectedColor,
  onChange,
}: BandPickerProps) {
  const boxStyles = useBoxStyles();
  const formatter = useNumberFormatter();
  const { isSheetOpen, openSheet, closeSheet } = useSheet();

  function renderOption({ color, value }: Band) {
    const isSelected = color === selectedColor;
    const valueText = formatValue(value, formatter);
    return (
      <Touchable
        key={color}
        role="radio"
        label={color}
        accessibilityHint={valueText}
        aria-checked={isSelected}
        onPress={() => {
          closeSheet();
          onChange(color);
        }}
        style={[boxStyles.box, styles.button, styles.option, isSelected && boxStyles.focused]}
      >
        <Swatch color={color} />
        <View style={styles.text}>
          <AppText variant="strong">{color}</AppText>
          <AppText variant="caption" color="secondaryText">
            {valueText}
          </AppText>
        </View>
        {isSelected && <Icon name="checkmark-circle" />}
      </Touchable>
    );
  }

  return (
    <>
      <Touchable
        label={label}
        aria-valuetext={selectedColor}
        onPress={openSheet}
        style={[boxStyles.box, styles.button]}
      >
        <Swatch color={selectedColor} />
        <AppText variant="strong" style={styles.text}>
          {selectedColor}
        </AppText>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      {isSheetOpen && (
        <BottomSheet title={label} onClose={closeSheet}>
          <ScrollView testID="picker-options" contentContainerStyle={styles.grid}>
            {bands.map(renderOption)}
          </ScrollView>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { gap: SPACING.sm, minHeight: TOUCH_TARGET_SIZE, padding: SPACING.sm },
  text: { flex: 1 },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.sm,
    padding: SPACING.lg,
    paddingTop: 0,
  },
  option: { width: '48.5%' },
});
