import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { SavedInputs } from '@/hooks/useToolInputs';

import type { Fields } from './field';
import { FormField } from './FormField';
import type { FieldsState } from './parseFields';

type FieldGridProps = {
  fields: Fields;
  state: FieldsState;
  savedInputs: SavedInputs;
  /** Appended to each label, to tell the rows of a list apart. */
  labelSuffix?: string;
  onSave: (values: SavedInputs) => void;
};

export function FieldGrid({
  fields,
  state,
  savedInputs,
  labelSuffix = '',
  onSave,
}: FieldGridProps) {
  const saveInputs = useStableCallback(onSave);
  return (
    <View style={styles.grid}>
      {state.visibleFieldNames.map((name) => (
        <FormField
          key={name}
          name={name}
          label={fields[name].label + labelSuffix}
          field={fields[name]}
          savedInput={savedInputs[name]}
          error={state.fieldErrors[name]}
          onSave={saveInputs}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.lg },
});
