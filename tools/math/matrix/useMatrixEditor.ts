import { getStringAsync } from 'expo-clipboard';

import { catchInputError } from '@/lib/InputError';
import { formatMatrixSize } from '@/lib/matrix/matrix';
import {
  createMatrixInput,
  getCellText,
  hasCellDelimiter,
  writeBlock,
  type CellPosition,
  type MatrixInput,
} from '@/lib/matrix/matrixInput';
import { parsePastedBlock, recoverBlockText } from '@/lib/matrix/pastedBlock';
import { convertSeparators } from '@/lib/number/numberFormat';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { showMessage } from '@/store/messageSlice';
import { selectNumberFormat } from '@/store/settingsSlice';

/** Applies typed and pasted text, which is in the user's number format, to `input`. */
export function useMatrixEditor(input: MatrixInput, onChange: (input: MatrixInput) => void) {
  const dispatch = useAppDispatch();
  const numberFormat = useAppSelector(selectNumberFormat);

  function pasteBlock(text: string, createInput: (block: string[][]) => MatrixInput) {
    const { value: pastedBlock, error } = catchInputError(() => {
      const block = parsePastedBlock(text, numberFormat);
      onChange(createInput(block));
      return block;
    });
    dispatch(
      showMessage({
        text: error ? error.message : `Pasted a ${formatMatrixSize(pastedBlock)} block`,
      }),
    );
  }

  const pasteMatrix = (text: string) => pasteBlock(text, createMatrixInput);

  async function changeCell(position: CellPosition, text: string) {
    // TextInput has no paste event. Typing enters a delimiter and the next value one at a time.
    const isPaste =
      hasCellDelimiter(text.trim()) && !hasCellDelimiter(getCellText(input, position));
    const blockText = isPaste
      ? recoverBlockText(text, await getStringAsync().catch(() => ''))
      : null;
    if (blockText === null) {
      onChange(writeBlock(input, position, [[convertSeparators(text, numberFormat)]]));
    } else {
      pasteBlock(blockText, (block) => writeBlock(input, position, block));
    }
  }

  return { changeCell, pasteMatrix };
}
