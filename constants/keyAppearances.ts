import type { AccentPalette } from './accentPalette';
import type { KeyVariant } from './keyDefinitions';

export type KeySize = 'large' | 'small';

type ColorName = keyof AccentPalette;
type KeyAppearance = { background: ColorName; text: ColorName; fontSizes: Record<KeySize, number> };

/** The font's arithmetic signs are small: at the size of a digit, ÷ is hard to tell from +. */
const OPERATOR_SIZES = { large: 38, small: 30 };
const WORD_SIZES = { large: 24, small: 15 };

export const KEY_APPEARANCES: Record<KeyVariant | 'checked', KeyAppearance> = {
  digit: { background: 'card', text: 'text', fontSizes: { large: 30, small: 22 } },
  symbol: { background: 'primaryContainer', text: 'primary', fontSizes: { large: 24, small: 19 } },
  operator: { background: 'primaryContainer', text: 'primary', fontSizes: OPERATOR_SIZES },
  equals: { background: 'primary', text: 'onPrimary', fontSizes: OPERATOR_SIZES },
  clear: { background: 'errorContainer', text: 'error', fontSizes: WORD_SIZES },
  function: { background: 'inputBackground', text: 'primary', fontSizes: WORD_SIZES },
  memory: { background: 'inputBackground', text: 'secondaryText', fontSizes: WORD_SIZES },
  checked: { background: 'primary', text: 'onPrimary', fontSizes: WORD_SIZES },
};
