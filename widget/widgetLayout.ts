import { BASIC_KEY_ROWS } from '@/constants/keyDefinitions';
import { RADII, SPACING } from '@/constants/theme';
import type { EditorKey } from '@/lib/expression/editor/editorKey';
import { clampNumber } from '@/lib/number/clampNumber';

/** In dp, as are all lengths of the layout. */
export type WidgetSize = { width: number; height: number };

/** The keys of BASIC_KEY_ROWS, for a keypad that is wider than it is high. */
const WIDE_KEY_ROWS: EditorKey[][] = [
  ['7', '8', '9', '÷', 'clear'],
  ['4', '5', '6', '×', 'parentheses'],
  ['1', '2', '3', '-', '%'],
  ['0', '.', 'backspace', '+', 'equals'],
];

/** The five rows of the app's keypad are kept for as long as a key is this high. */
const PREFERRED_KEY_HEIGHT = 44;

/** The key size at which a label has the app's small font size. */
const REFERENCE_KEY_SIZE = 50;

export function calculateWidgetLayout({ width, height }: WidgetSize) {
  // Half of the gap between two keys.
  const inset = Math.min(width, height) < 260 ? 2 : 3;
  const padding = 2 * inset;
  const contentWidth = width - 2 * padding;
  const displayHeight = clampNumber(Math.round(height * 0.25), 56, 128);
  const keypadHeight = height - 2 * padding - displayHeight;

  const isShort = keypadHeight / BASIC_KEY_ROWS.length < PREFERRED_KEY_HEIGHT;
  const keyRows = isShort && contentWidth > keypadHeight ? WIDE_KEY_ROWS : BASIC_KEY_ROWS;
  const keySize = Math.min(contentWidth / keyRows[0].length, keypadHeight / keyRows.length);
  const detailFontSize = clampNumber(Math.floor(Math.min(displayHeight / 6, width / 18)), 12, 16);

  return {
    inset,
    padding,
    keyRows,
    keyRadius: clampNumber(Math.round(keySize * 0.3), RADII.sm, RADII.xl),
    keyFontScale: clampNumber(keySize / REFERENCE_KEY_SIZE, 0.8, 1.4),
    displayHeight,
    displayPadding: SPACING.md,
    lineWidth: contentWidth - 2 * (inset + SPACING.md),
    minMainFontSize: detailFontSize + 4,
    maxMainFontSize: Math.floor(displayHeight * 0.4),
    detailFontSize,
  };
}

export type WidgetLayout = ReturnType<typeof calculateWidgetLayout>;
