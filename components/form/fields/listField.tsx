import { lruMemoize } from '@reduxjs/toolkit';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { SPACING } from '@/constants/theme';
import { catchInputError } from '@/lib/InputError';
import type { Decimal } from '@/lib/number/decimal';
import { convertListText, listInputSchema, type ListInput } from '@/lib/number/listInput';
import { parseNumberList } from '@/lib/number/parseNumberList';
import { formatCount } from '@/lib/text/formatCount';
import { truncateText } from '@/lib/text/truncateText';
import { useAppSelector } from '@/store/hooks';
import { selectNumberFormat } from '@/store/settingsSlice';

import { createField, type ControlProps, type Field } from '../field';
import { FieldFrame } from '../FieldFrame';
import { TextBox } from '../TextBox';

const MAX_LIST_TEXT_LENGTH = 200_000;

// The form and the control both read a list on every render, and a form can have two lists.
const parseCachedList = lruMemoize(parseNumberList, { maxSize: 4 });

function describeList({ text, numberFormat }: ListInput): string | undefined {
  const { value: list } = catchInputError(() => parseCachedList(text, numberFormat));
  if (!list) return undefined;
  const count = formatCount(list.values.length, 'value');
  return list.header === undefined
    ? count
    : `${count}. Skipped the header “${truncateText(list.header)}”.`;
}

function ListControl({
  label,
  input,
  error,
  placeholder = 'Type or paste numbers',
  onChange,
}: ControlProps<ListInput>) {
  const numberFormat = useAppSelector(selectNumberFormat);
  const description = describeList(input);
  return (
    <FieldFrame label={label} error={error}>
      <TextBox
        multiline
        label={label}
        value={convertListText(input, numberFormat)}
        onChangeText={(text) => onChange({ text, numberFormat })}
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
            onPress={() => onChange({ text: '', numberFormat })}
          />
        )}
      </TextBox>
      {description !== undefined && (
        <AppText variant="caption" color="secondaryText">
          {description}
        </AppText>
      )}
    </FieldFrame>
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
    parseInput: ({ text, numberFormat }) => parseCachedList(text, numberFormat).values,
    renderControl: (props) => <ListControl {...props} />,
  });
}

const styles = StyleSheet.create({
  input: { minHeight: 88, maxHeight: 160, paddingVertical: SPACING.md, textAlignVertical: 'top' },
});
