import { StyleSheet, View } from 'react-native';

import type { Field } from '@/components/form/field';
import { SPACING } from '@/constants/theme';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import type { Decimal } from '@/lib/number/decimal';
import type { ListInput } from '@/lib/number/listInput';
import { useAppDispatch } from '@/store/hooks';
import { showMessage } from '@/store/messageSlice';

import { PasteButton } from './PasteButton';

/** Must not exceed the character limit of the list's text box, or the list could not be edited. */
const MAX_PASTED_LENGTH = 200_000;

type ListField = Field<readonly Decimal[]>;

function PasteListButton({ onChange }: { onChange: (input: ListInput) => void }) {
  const { formatInteger, numberFormat } = useNumberFormatter();
  const dispatch = useAppDispatch();

  function pasteList(text: string) {
    if (text.length <= MAX_PASTED_LENGTH) return onChange({ text, numberFormat });
    const limitText = formatInteger(MAX_PASTED_LENGTH);
    dispatch(showMessage({ text: `That is too long. The limit is ${limitText} characters.` }));
  }

  return (
    <View style={styles.container}>
      <PasteButton onPaste={pasteList} />
    </View>
  );
}

/** The button replaces the list. The system's Paste would append to the values already there. */
export function addPasteButton(listField: ListField): ListField {
  return {
    ...listField,
    render: (props) => (
      <>
        <PasteListButton onChange={props.onChange} />
        {listField.render(props)}
      </>
    ),
  };
}

const styles = StyleSheet.create({
  // The button shares the line of the field's label.
  container: {
    alignSelf: 'flex-end',
    marginTop: -SPACING.md,
    marginBottom: -SPACING.xl,
    zIndex: 1,
  },
});
