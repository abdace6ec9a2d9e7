import { lruMemoize } from '@reduxjs/toolkit';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { SPACING } from '@/constants/theme';
import { useCharacterLimit } from '@/hooks/useCharacterLimit';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import { catchInputError } from '@/lib/InputError';
import type { Decimal } from '@/lib/number/decimal';
import { describeNumberList } from '@/lib/number/describeNumberList';
import { convertListText, listInputSchema, type ListInput } from '@/lib/number/listInput';
import type { NumberFormat } from '@/lib/number/numberFormat';
import { parseNumberList } from '@/lib/number/parseNumberList';

import { createField, type ControlProps, type Field } from '../field';
import { FieldFrame } from '../FieldFrame';
import { PasteButton } from '../PasteButton';
import { TextBox } from '../TextBox';

const MAX_LIST_TEXT_LENGTH = 200_000;

// The form and the control both read a list on every render, and a form can have two lists.
const parseCachedList = lruMemoize(parseNumberList, { maxSize: 4 });
const convertCachedText = lruMemoize(
  (text: string, inputFormat: NumberFormat, numberFormat: NumberFormat) =>
    convertListText({ text, numberFormat: inputFormat }, numberFormat),
  { maxSize: 4 },
);

function ListControl({
  label,
  input,
  error,
  placeholder = 'Type or paste numbers',
  onChange,
}: ControlProps<ListInput>) {
  const formatter = useNumberFormatter();
  const { numberFormat } = formatter;
  const displayText = convertCachedText(input.text, input.numberFormat, numberFormat);
  const { value: list } = catchInputError(() => parseCachedList(displayText, numberFormat));
  const changeText = (text: string) => onChange({ text, numberFormat });
  const replaceText = useCharacterLimit(MAX_LIST_TEXT_LENGTH, changeText);
  return (
    <>
      {/* The system's Paste would append to the values that are already there. */}
      <View style={styles.pasteButton}>
        <PasteButton onPaste={replaceText} />
      </View>
      <FieldFrame label={label} error={error}>
        <TextBox
          multiline
          label={label}
          value={displayText}
          onChangeText={changeText}
          characterLimit={MAX_LIST_TEXT_LENGTH}
          placeholder={placeholder}
          isInvalid={error !== undefined}
          keyboardType="numbers-and-punctuation"
          returnKeyType="default"
          // One key press would otherwise replace a long list.
          selectTextOnFocus={false}
          style={styles.input}
        >
          {input.text !== '' && (
            <IconButton
              icon="close-circle-outline"
              label={`Clear ${label}`}
              onPress={() => changeText('')}
            />
          )}
        </TextBox>
        {list && (
          <AppText variant="caption" color="secondaryText">
            {describeNumberList(displayText, list, formatter)}
          </AppText>
        )}
      </FieldFrame>
    </>
  );
}

/** Up to 10,000 numbers, typed or pasted. `initialValue` is in the dot format. */
export function createListField({
  label,
  initialValue,
}: {
  label: string;
  initialValue: string;
}): Field<readonly Decimal[]> {
  return createField<ListInput, readonly Decimal[]>({
    label,
    inputSchema: listInputSchema,
    getInitialInput: () => ({ text: initialValue, numberFormat: 'dot' }),
    parseInput: (input, { numberFormat }) =>
      parseCachedList(convertCachedText(input.text, input.numberFormat, numberFormat), numberFormat)
        .values,
    renderControl: (props) => <ListControl {...props} />,
  });
}

const styles = StyleSheet.create({
  // The button shares the line of the field's label.
  pasteButton: {
    alignSelf: 'flex-end',
    marginTop: -SPACING.md,
    marginBottom: -SPACING.xl,
    zIndex: 1,
  },
  input: { minHeight: 88, maxHeight: 160, paddingVertical: SPACING.md, textAlignVertical: 'top' },
});
