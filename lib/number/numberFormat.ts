export const NUMBER_FORMATS = ['dot', 'comma'] as const;

/** Names the decimal separator: 'dot' is 1,234.5 and 'comma' is 1.234,5. */
export type NumberFormat = (typeof NUMBER_FORMATS)[number];

/**
 * Converts number text between the dot format, in which it is stored, and `numberFormat`.
 * The conversion is its own inverse, so it serves both directions and loses no character.
 */
export function convertSeparators(text: string, numberFormat: NumberFormat): string {
  if (numberFormat === 'dot') return text;
  return text.replace(/[.,]/g, (separator) => (separator === '.' ? ',' : '.'));
}
