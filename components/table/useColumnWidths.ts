import { useWindowDimensions } from 'react-native';

/** The widths of a tabular digit and of a separator or space, at the font size of a cell. */
const DIGIT_WIDTH = 7.6;
const NARROW_CHARACTER_WIDTH = 4;

function estimateTextWidth(text: string): number {
  const narrowCount = text.match(/[.,:\sil]/g)?.length ?? 0;
  const wideCount = text.match(/[mwMW%]/g)?.length ?? 0;
  return (
    (text.length - narrowCount + wideCount / 2) * DIGIT_WIDTH + narrowCount * NARROW_CHARACTER_WIDTH
  );
}

/** Returns the width that each column needs for `sampleRows`. A header may wrap between words. */
export function useColumnWidths(
  columns: readonly string[],
  sampleRows: readonly string[][],
): number[] {
  const { fontScale } = useWindowDimensions();
  return columns.map((header, columnIndex) => {
    const texts = [...header.split(' '), ...sampleRows.map((cells) => cells[columnIndex])];
    return Math.ceil(fontScale * Math.max(...texts.map(estimateTextWidth))) + 1;
  });
}
