import { StyleSheet, View } from 'react-native';

import type { Field } from '@/components/form/field';
import { SPACING } from '@/constants/theme';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import type { Decimal } from '@/lib/number/decimal';
import type { ListInput } from '@/lib/number/listInput';

import { PasteButton } from './PasteButton';

type ListField = Field<readonly Decimal[]>;

function PasteListButton({ onChange }: { onChange: (input: ListInput) => void }) {
  const { numberFormat } = useNumberFormatter();
  return (
    <View style={styles.container}>
      <PasteButton onPaste={(text) => onChange({ text, numberFormat })} />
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
