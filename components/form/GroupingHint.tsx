import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { convertSeparators } from '@/lib/number/numberFormat';
import { getDecimalAlternative } from '@/lib/number/parseDecimal';
import { useAppSelector } from '@/store/hooks';
import { selectNumberFormat } from '@/store/settingsSlice';

type GroupingHintProps = { text: string; onChangeText: (text: string) => void };

/** Says when the single separator of stored `text` was read as grouping, and offers the decimal reading. */
export function GroupingHint({ text, onChangeText }: GroupingHintProps) {
  const numberFormat = useAppSelector(selectNumberFormat);
  const decimalText = getDecimalAlternative(text, 'dot');
  if (decimalText === null) return null;

  const reading = `Read as ${text.replace(',', '').trim()}`;
  const offer = `Use ${convertSeparators(decimalText, numberFormat).trim()}`;
  return (
    <Touchable
      label={`${reading}. ${offer}`}
      onPress={() => onChangeText(decimalText)}
      style={styles.row}
    >
      <AppText color="secondaryText">{reading}</AppText>
      <AppText variant="strong" color="primary">
        {offer}
      </AppText>
    </Touchable>
  );
}

type GroupingHintsProps = {
  texts: readonly string[];
  onChangeText: (index: number, text: string) => void;
};

/** The hints of a value that has several boxes, such as feet and inches. */
export function GroupingHints({ texts, onChangeText }: GroupingHintsProps) {
  return texts.map((text, index) => (
    <GroupingHint
      key={index}
      text={text}
      onChangeText={(newText) => onChangeText(index, newText)}
    />
  ));
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
    marginVertical: -6,
  },
});
