const EXPONENT_PATTERN = /^(.+)e(?:\+|(-))?(\d+)$/i;
const DECIMAL_PATTERN = /^(.*)([.,])(\d*)$/;
const THOUSANDS_GROUPING_PATTERN = /^[1-9]\d{0,2}([., '])\d{3}(?:\1\d{3})*$/;
const INDIAN_GROUPING_PATTERN = /^[1-9]\d?([.,])(?:\d{2}\1)+\d{3}$/;

function normalizeInteger(text: string): string | null {
  if (/^\d+$/.test(text)) return text;
  const isGrouped = THOUSANDS_GROUPING_PATTERN.test(text) || INDIAN_GROUPING_PATTERN.test(text);
  return isGrouped ? text.replace(/\D/g, '') : null;
}

/** Reads the last dot or comma of `text` as its decimal separator. */
function normalizeDecimal(text: string): string | null {
  const match = DECIMAL_PATTERN.exec(text);
  if (!match) return null;

  const [, integerText, separator, fractionDigits] = match;
  if (text === separator || integerText.includes(separator)) return null;

  const integerDigits = normalizeInteger(integerText || '0');
  if (integerDigits === null) return null;
  return fractionDigits ? `${integerDigits}.${fractionDigits}` : integerDigits;
}

function normalizeMantissa(text: string): string | null {
  if (/^\d+\.\d+$/.test(text)) return text;
  return normalizeInteger(text) ?? normalizeDecimal(text);
}

/** Replaces the only separator of `text` with a dot, so that it is not read as grouping. */
export function forceDecimalSeparator(text: string): string {
  return text.replace(/^([^.,]*),([^.,]*)$/, '$1.$2');
}

/**
 * Converts an unsigned ASCII number to plain text with the same digits: "1.234,50e+3" becomes
 * "1234.50E3". The ambiguous "1,234" and "1.234" are read in the dot format.
 * Returns null when `text` is not one number.
 */
export function normalizeNumberLiteral(text: string): string | null {
  const match = EXPONENT_PATTERN.exec(text);
  if (!match) return normalizeMantissa(text);

  const [, mantissaText, exponentSign = '', exponentDigits] = match;
  // Scientific notation does not group: "6,626e-34" is Planck's constant in both formats.
  const mantissa = normalizeMantissa(forceDecimalSeparator(mantissaText));
  return mantissa === null ? null : `${mantissa}E${exponentSign}${exponentDigits}`;
}
