import { useWindowDimensions } from 'react-native';

import { getEmWidth } from '@/lib/text/getEmWidth';

const CELL_FONT_SIZE = 12;
/** Covers the error of the estimated width, so that no cell wraps. */
const WIDTH_MARGIN = 2;

/** Returns the width that each column needs for `sampleRows`. A header may wrap between words. */
export function useColumnWidths(
  columns: readonly string[],
  sampleRows: readonly string[][],
): number[] {
  const { fontScale } = useWindowDimensions();
  return columns.map((header, columnIndex) => {
    const texts = [...header.split(' '), ...sampleRows.map((cells) => cells[columnIndex])];
    return (
      Math.ceil(CELL_FONT_SIZE * fontScale * Math.max(...texts.map(getEmWidth))) + WIDTH_MARGIN
    );
  });
}
