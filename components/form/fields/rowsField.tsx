import { StyleSheet, useWindowDimensions, View } from 'react-native';
import * as v from 'valibot';

import { AppButton } from '@/components/AppButton';
import { IconButton } from '@/components/IconButton';
import { SPACING } from '@/constants/theme';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import type { SavedInputs } from '@/hooks/useToolInputs';
import { InputError } from '@/lib/InputError';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { replaceItem } from '@/lib/replaceItem';
import { formatCount } from '@/lib/text/formatCount';

import {
  createField,
  type ControlProps,
  type Field,
  type Fields,
  type FieldValues,
} from '../field';
import { FieldError } from '../FieldError';
import { FieldGrid } from '../FieldGrid';
import { parseFields } from '../parseFields';

const LABEL_HEIGHT = 16;

type RowsFieldOptions<RowFields extends Fields> = {
  /** What one row is, in lower case: "offer". */
  rowName: string;
  /** The fields of one row. Their labels are numbered: "Price 1". */
  fields: RowFields;
  /** For each row, the inputs that differ from the initial inputs of `fields`. */
  initialRows: SavedInputs[];
  minRowCount: number;
  maxRowCount: number;
};

function RowsControl(props: ControlProps<SavedInputs[]> & RowsFieldOptions<Fields>) {
  const { input: rows, error, onChange, rowName, fields, minRowCount, maxRowCount } = props;
  const formatter = useNumberFormatter();
  const { fontScale } = useWindowDimensions();
  const rowStates = rows.map((row) => getRowState(fields, row, formatter));
  const hasRowError = rowStates.some(({ fieldErrors }) => Object.keys(fieldErrors).length > 0);
  return (
    <View style={styles.rows}>
      {rows.map((row, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.fields}>
            <FieldGrid
              fields={fields}
              state={rowStates[index]}
              savedInputs={row}
              labelSuffix={` ${index + 1}`}
              onSave={(inputs) => onChange(replaceItem(rows, index, { ...row, ...inputs }))}
            />
          </View>
          <View style={[styles.removeButton, { paddingTop: LABEL_HEIGHT * fontScale }]}>
            <IconButton
              icon="close"
              label={`Remove ${rowName} ${index + 1}`}
              disabled={rows.length <= minRowCount}
              onPress={() => onChange(rows.filter((_, rowIndex) => rowIndex !== index))}
            />
          </View>
        </View>
      ))}
      {!hasRowError && <FieldError error={error} />}
      {rows.length < maxRowCount && (
        <AppButton
          mode="contained-tonal"
          icon="add"
          label={`Add ${rowName}`}
          onPress={() => onChange([...rows, {}])}
        />
      )}
    </View>
  );
}

/** A blank row is left out of the result, so it shows no errors. */
function getRowState(fields: Fields, row: SavedInputs, formatter: NumberFormatter) {
  const { visibleFieldNames, fieldErrors, isBlank } = parseFields(fields, row, formatter);
  return { visibleFieldNames, fieldErrors: isBlank ? {} : fieldErrors };
}

/** A list to which the user adds rows. `rowNumber` is the number in the labels of a row. */
export function createRowsField<RowFields extends Fields>(
  options: RowsFieldOptions<RowFields>,
): Field<(FieldValues<RowFields> & { rowNumber: number })[]> {
  const { rowName, fields, initialRows, minRowCount } = options;

  function parseRows(rows: SavedInputs[], formatter: NumberFormatter) {
    const parsedRows = rows.flatMap((row, index) => {
      const { values, isBlank } = parseFields(fields, row, formatter);
      if (isBlank) return [];
      if (!values) throw new InputError(`Check ${rowName} ${index + 1}`);
      return [{ ...values, rowNumber: index + 1 }];
    });
    if (parsedRows.length < minRowCount) {
      throw new InputError(`Enter at least ${formatCount(minRowCount, rowName)}`);
    }
    return parsedRows;
  }

  return createField({
    label: rowName,
    inputSchema: v.array(v.record(v.string(), v.unknown())),
    getInitialInput: () => initialRows,
    parseInput: parseRows,
    renderControl: (props) => <RowsControl {...props} {...options} />,
  });
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.lg },
  row: { flexDirection: 'row' },
  fields: { flex: 1 },
  // Level with the boxes below the labels, and partly inside the card's padding.
  removeButton: { marginTop: 7, marginRight: -SPACING.lg },
});
