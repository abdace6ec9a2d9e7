import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FieldError } from '@/components/form/FieldError';
import { GroupingHints } from '@/components/form/GroupingHint';
import { Label } from '@/components/Label';
import type { SelectionProps } from '@/components/option';
import { PickerButton } from '@/components/PickerButton';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { replaceItem } from '@/lib/replaceItem';

import { AmountInput } from './AmountInput';

const NARROW_BOX_WIDTH = 104;
const WIDE_BOX_WIDTH = 168;
const MAX_NARROW_BOX_CHARACTERS = 5;

type ConverterSideProps = {
  label: string;
  /** The choice of a unit or a currency. */
  picker: SelectionProps<string>;
  /** One symbol for each number box. */
  symbols: readonly string[];
  /** One text, in the dot format, for each number box. */
  texts: readonly string[];
  /** True when this side is calculated from the other. */
  isResult: boolean;
  isSigned?: boolean;
  error?: string;
  onChangeTexts: (texts: string[]) => void;
  /** Controls below the amount. */
  children?: ReactNode;
};

/** One half of a ConverterCard: a picker above an editable amount. */
export function ConverterSide({
  label,
  picker,
  symbols,
  texts,
  isResult,
  isSigned,
  error,
  onChangeTexts,
  children,
}: ConverterSideProps) {
  const selectedOption = picker.options.find(({ value }) => value === picker.value);

  function changeText(boxIndex: number, newText: string) {
    onChangeTexts(replaceItem(texts, boxIndex, newText));
  }

  return (
    <View style={styles.side}>
      <View style={styles.header}>
        <Label>{label}</Label>
        <PickerButton {...picker} style={styles.picker}>
          <AppText variant="value" color="primary" style={styles.pickerText}>
            {selectedOption?.label}
          </AppText>
        </PickerButton>
      </View>
      <View style={styles.boxes}>
        {symbols.map((symbol, index) => {
          const hasSignButton = isSigned && index === 0;
          const isLongResult = isResult && texts[index].length > MAX_NARROW_BOX_CHARACTERS;
          const isLastBox = index === symbols.length - 1;
          const boxWidth = isLastBox || isLongResult ? WIDE_BOX_WIDTH : NARROW_BOX_WIDTH;
          return (
            <View
              key={index}
              style={[
                styles.box,
                { flexBasis: boxWidth + (hasSignButton ? TOUCH_TARGET_SIZE : 0) },
              ]}
            >
              <AmountInput
                label={symbols.length > 1 ? `${label} (${symbol})` : label}
                value={texts[index]}
                suffix={symbol}
                isResult={isResult}
                isSigned={hasSignButton}
                isInvalid={error !== undefined}
                onChangeText={(text) => changeText(index, text)}
              />
            </View>
          );
        })}
      </View>
      <GroupingHints texts={texts} onChangeText={changeText} />
      {children}
      <FieldError error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  side: { gap: SPACING.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: -SPACING.xs,
  },
  picker: { flex: 1, justifyContent: 'flex-end' },
  pickerText: { flexShrink: 1, textAlign: 'right' },
  boxes: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  box: { flexGrow: 1 },
});
