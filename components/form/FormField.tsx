import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SavedInputs } from '@/hooks/useToolInputs';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import type { Field } from './field';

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
  const width = useWindowLayout().hasLargeFont ? 'full' : field.width;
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
  // The widths leave room for the gaps, and the cells grow to fill their row. Yoga caches a
  // percent flexBasis, which would keep its old size after a rotation.
  full: { width: '100%' },
  half: { width: '40%' },
  third: { width: '26%' },
  quarter: { width: '20%' },
});
