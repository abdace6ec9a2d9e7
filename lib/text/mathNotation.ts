const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

/** Returns a non-negative integer in raised digits. The font has no raised minus. */
export function formatSuperscript(exponent: number | bigint): string {
  return String(exponent).replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS[Number(digit)]);
}

/** Puts a formatted negative number or fraction in parentheses, for use after an operator. */
export function formatOperand(numberText: string): string {
  return /^[−-]|\//.test(numberText) ? `(${numberText})` : numberText;
}
