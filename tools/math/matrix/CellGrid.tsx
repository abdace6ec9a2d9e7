import { useRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { PUNCTUATION_KEYBOARD } from '@/components/form/punctuationKeyboard';
import { TextBox } from '@/components/form/TextBox';
import { SPACING } from '@/constants/theme';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import { catchInputError } from '@/lib/InputError';
import { createMatrix } from '@/lib/matrix/matrix';
import {
  getCellText,
  parseCell,
  type CellPosition,
  type MatrixInput,
} from '@/lib/matrix/matrixInput';
import { MAX_BLOCK_TEXT_LENGTH } from '@/lib/matrix/pastedBlock';
import { convertSeparators } from '@/lib/number/numberFormat';

/** The characters that fit across all columns at 360 dp in the regular font size. */
const ROW_CHARACTER_COUNT = 26;

type CellGridProps = {
  label: string;
  input: MatrixInput;
  hasError: boolean;
  onChangeCell: (position: CellPosition, text: string) => void;
};

export function CellGrid({ label, input, hasError, onChangeCell }: CellGridProps) {
  const { numberFormat } = useNumberFormatter();
  const cellRefs = useRef<(TextInput | null)[]>([]);
  const { rowCount, columnCount } = input;
  const positions = createMatrix(input, (rowIndex, columnIndex) => ({ rowIndex, columnIndex }));

  function renderCell(position: CellPosition) {
    const { rowIndex, columnIndex } = position;
    const cellIndex = rowIndex * columnCount + columnIndex;
    const isLastCell = cellIndex === rowCount * columnCount - 1;
    const text = getCellText(input, position);
    return (
      <View key={columnIndex} style={styles.cell}>
        <TextBox
          ref={(textInput) => {
            cellRefs.current[cellIndex] = textInput;
          }}
          label={`${label}, row ${rowIndex + 1}, column ${columnIndex + 1}`}
          value={convertSeparators(text, numberFormat)}
          onChangeText={(newText) => onChangeCell(position, newText)}
          characterLimit={MAX_BLOCK_TEXT_LENGTH}
          placeholder="0"
          isInvalid={
            hasError && catchInputError(() => parseCell(input, position)).error !== undefined
          }
          keyboardType={PUNCTUATION_KEYBOARD}
          returnKeyType={isLastCell ? 'done' : 'next'}
          submitBehavior={isLastCell ? 'blurAndSubmit' : 'submit'}
          onSubmitEditing={() => cellRefs.current[cellIndex + 1]?.focus()}
          style={[
            styles.input,
            text.length * columnCount > ROW_CHARACTER_COUNT && styles.longInput,
          ]}
        />
      </View>
    );
  }

  return (
    <View style={styles.grid}>
      {positions.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map(renderCell)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The grid extends into the card's padding, so that six cells are 48 dp wide at 360 dp.
  grid: { gap: SPACING.xs, marginHorizontal: -SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.xs },
  cell: { flex: 1 },
  input: { paddingHorizontal: 0, textAlign: 'center' },
  longInput: { fontSize: 12 },
});
