import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { SavedInputs } from '@/hooks/useToolInputs';

import type { Field } from './field';

/** From this font scale a narrow field has no room for its text, so each field takes a row. */
const LARGE_FONT_SCALE = 1.3;

type FormFieldProps = {
  name: string;
  label: string;
  field: Field<unknown>;
  savedInput: unknown;
  error: string | undefined;
  onSave: (values: SavedInputs) => void;
};

/** A field inside a FieldGrid. */
export const FormField = memo(function FormField({
  name,
  label,
  field,
  savedInput,
  error,
  onSave,
}: FormFieldProps) {
  const width = useWindowDimensions().fontScale >= LARGE_FONT_SCALE ? 'full' : field.width;
  return (
    <View testID={`field-${name}`} style={[styles.cell, styles[width]]}>
      {field.render({
        label,
        input: savedInput,
        error,
        onChange: (input) => onSave({ [name]: input }),
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexShrink: 1 },
  // The bases leave room for the gaps, and the cells grow to fill their row.
  full: { flexBasis: '100%' },
  half: { flexBasis: '40%' },
  third: { flexBasis: '26%' },
});
