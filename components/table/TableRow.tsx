import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FONTS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

const LINE_HEIGHT = 16;
const VERTICAL_PADDING = 10;
const BORDER_WIDTH = 1;

/** Returns the height of a row whose cells take one line. */
export function getRowHeight(fontScale: number): number {
  return LINE_HEIGHT * fontScale + 2 * VERTICAL_PADDING + BORDER_WIDTH;
}

type TableRowProps = {
  columns: readonly string[];
  columnWidths: readonly number[];
  /** Without cells, the row is the header. */
  cells?: readonly string[];
  isHighlighted?: boolean;
};

export function TableRow({ columns, columnWidths, cells, isHighlighted = false }: TableRowProps) {
  const styles = useStyles();
  const cellColor = isHighlighted ? 'primary' : 'text';
  return (
    <View
      accessible
      testID={cells ? 'table-row' : 'table-header'}
      aria-label={cells?.map((cell, index) => `${columns[index]} ${cell}`).join(', ')}
      aria-selected={isHighlighted}
      style={[styles.row, !cells && styles.headerRow, isHighlighted && styles.highlightedRow]}
    >
      {(cells ?? columns).map((text, index) => (
        <AppText
          key={index}
          variant="caption"
          color={cells ? cellColor : 'secondaryText'}
          style={[styles.cell, index > 0 && styles.valueCell, { width: columnWidths[index] }]}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: VERTICAL_PADDING,
    borderTopWidth: BORDER_WIDTH,
    borderTopColor: colors.border,
  },
  headerRow: { backgroundColor: colors.inputBackground },
  highlightedRow: { backgroundColor: colors.primaryContainer },
  cell: { flexGrow: 1, fontFamily: FONTS.medium, lineHeight: LINE_HEIGHT },
  valueCell: { textAlign: 'right' },
}));
