import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { createField, type ControlProps, type Field } from '@/components/form/field';
import { FieldFrame } from '@/components/form/FieldFrame';
import { GroupingHint } from '@/components/form/GroupingHint';
import { SPACING } from '@/constants/theme';
import type { Matrix } from '@/lib/matrix/matrix';
import {
  createMatrixInput,
  getCellText,
  matrixInputSchema,
  parseMatrixInput,
  writeBlock,
  type CellPosition,
  type MatrixInput,
} from '@/lib/matrix/matrixInput';

import { CellGrid } from './CellGrid';
import { DimensionPicker } from './DimensionPicker';
import { useMatrixEditor } from './useMatrixEditor';

function MatrixControl({ label, input, error, onChange }: ControlProps<MatrixInput>) {
  const { changeCell, pasteMatrix } = useMatrixEditor(input, onChange);
  const [editedPosition, setEditedPosition] = useState<CellPosition>({
    rowIndex: 0,
    columnIndex: 0,
  });

  function editCell(position: CellPosition, text: string) {
    setEditedPosition(position);
    changeCell(position, text);
  }

  return (
    <FieldFrame label={label} error={error}>
      <View style={styles.toolbar}>
        <DimensionPicker
          matrixLabel={label}
          dimension="row"
          count={input.rowCount}
          onChange={(rowCount) => onChange({ ...input, rowCount })}
        />
        <DimensionPicker
          matrixLabel={label}
          dimension="column"
          count={input.columnCount}
          onChange={(columnCount) => onChange({ ...input, columnCount })}
        />
        <AppButton
          mode="text"
          icon="clipboard-outline"
          label="Paste"
          onPress={pasteMatrix}
          style={styles.pasteButton}
        />
      </View>
      <CellGrid
        label={label}
        input={input}
        hasError={error !== undefined}
        onChangeCell={editCell}
      />
      <GroupingHint
        text={getCellText(input, editedPosition)}
        onChangeText={(text) => onChange(writeBlock(input, editedPosition, [[text]]))}
      />
    </FieldFrame>
  );
}

export function createMatrixField(label: string, initialCells: string[][]): Field<Matrix> {
  return createField({
    label,
    inputSchema: matrixInputSchema,
    getInitialInput: () => createMatrixInput(initialCells),
    parseInput: parseMatrixInput,
    renderControl: (props) => <MatrixControl {...props} />,
  });
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, marginVertical: -6 },
  pasteButton: { marginLeft: 'auto', marginRight: -SPACING.md },
});
