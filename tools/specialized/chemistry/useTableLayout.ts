import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/theme';
import {
  DETACHED_SERIES,
  GROUP_COUNT,
  PERIOD_COUNT,
  type TablePosition,
} from '@/lib/chemistry/tablePosition';

const REGULAR_SIZES = { cellWidth: 56, gap: 4, axisSize: 28, endPadding: 12 };
/** With these, the period axis and all groups fit in MAX_CONTENT_WIDTH. */
const COMPACT_SIZES = { cellWidth: 44, gap: 2, axisSize: 24, endPadding: 6 };
const CELL_HEIGHT = 64;
const SERIES_GAP = SPACING.lg;

/** The table's dimensions in dp. Cells grow with the system font size, so their text is never cut. */
export function useTableLayout() {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const scale = Math.max(fontScale, 1);
  const canFitAllGroups =
    scale === 1 && windowWidth - insets.left - insets.right >= MAX_CONTENT_WIDTH;
  const { cellWidth, gap, axisSize, endPadding } = canFitAllGroups ? COMPACT_SIZES : REGULAR_SIZES;
  const width = cellWidth * scale;
  const height = CELL_HEIGHT * scale;

  function getCellFrame({ rowIndex, columnIndex }: TablePosition, columnSpan = 1) {
    return {
      position: 'absolute' as const,
      left: columnIndex * (width + gap),
      top: rowIndex * (height + gap) + (rowIndex >= PERIOD_COUNT ? SERIES_GAP : 0),
      width: columnSpan * (width + gap) - gap,
      height,
    };
  }

  const gridEnd = getCellFrame({
    rowIndex: PERIOD_COUNT + DETACHED_SERIES.length,
    columnIndex: GROUP_COUNT,
  });
  return {
    getCellFrame,
    gridSize: { width: gridEnd.left + endPadding, height: gridEnd.top + endPadding },
    axisSize: axisSize * scale,
  };
}
