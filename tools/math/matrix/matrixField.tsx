import { useState, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';

import { createField, type ControlProps, type Field } from '@/components/form/field';
import { FieldFrame } from '@/components/form/FieldFrame';
import { GroupingHint } from '@/components/form/GroupingHint';
import { PasteButton } from '@/components/form/PasteButton';
import { SPACING } from '@/constants/theme';
import type { Matrix, MatrixSize } from '@/lib/matrix/matrix';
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
import { useMatrixEditor } from './useMatrixEditor';

export type SizeControlProps = {
  matrixLabel: string;
  size: MatrixSize;
  onChange: (size: MatrixSize) => void;
};

type MatrixControlProps = ControlProps<MatrixInput> & {
  SizeControl: ComponentType<SizeControlProps>;
};

function MatrixControl({ label, input, error, onChange, SizeControl }: MatrixControlProps) {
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
        <SizeControl
          matrixLabel={label}
          size={input}
          onChange={(size) => onChange({ ...input, ...size })}
        />
        <PasteButton onPaste={pasteMatrix} />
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

export function createMatrixField(
  label: string,
  initialCells: string[][],
  SizeControl: ComponentType<SizeControlProps>,
): Field<Matrix> {
  return createField({
    label,
    inputSchema: matrixInputSchema,
    getInitialInput: () => createMatrixInput(initialCells),
    parseInput: parseMatrixInput,
    renderControl: (props) => <MatrixControl {...props} SizeControl={SizeControl} />,
  });
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, marginVertical: -6 },
});
