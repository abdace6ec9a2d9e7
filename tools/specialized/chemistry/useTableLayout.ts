import { useWindowDimensions } from 'react-native';

import { SPACING } from '@/constants/theme';
import {
  DETACHED_SERIES,
  GROUP_COUNT,
  PERIOD_COUNT,
  type TablePosition,
} from '@/lib/chemistry/tablePosition';

const CELL_WIDTH = 56;
const CELL_HEIGHT = 64;
const CELL_GAP = SPACING.xs;
const SERIES_GAP = SPACING.lg;
const AXIS_SIZE = 28;

/** The table's dimensions in dp. Cells grow with the system font size, so their text is never cut. */
export function useTableLayout() {
  const scale = Math.max(useWindowDimensions().fontScale, 1);
  const width = CELL_WIDTH * scale;
  const height = CELL_HEIGHT * scale;

  function getCellFrame({ rowIndex, columnIndex }: TablePosition, columnSpan = 1) {
    return {
      position: 'absolute' as const,
      left: columnIndex * (width + CELL_GAP),
      top: rowIndex * (height + CELL_GAP) + (rowIndex >= PERIOD_COUNT ? SERIES_GAP : 0),
      width: columnSpan * (width + CELL_GAP) - CELL_GAP,
      height,
    };
  }

  const gridEnd = getCellFrame({
    rowIndex: PERIOD_COUNT + DETACHED_SERIES.length,
    columnIndex: GROUP_COUNT,
  });
  return {
    getCellFrame,
    gridSize: { width: gridEnd.left + SPACING.md, height: gridEnd.top + SPACING.md },
    axisSize: AXIS_SIZE * scale,
  };
}
