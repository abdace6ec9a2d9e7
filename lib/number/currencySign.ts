/** Matches a currency symbol with its optional country prefix, such as "€" or "R$". */
export const CURRENCY_SYMBOL_PATTERN =
  /[A-Z]{0,3}[$£¤¥\u058f\u060b\u09f3\u0e3f\u17db\u20a0-\u20c1\ufdfc\uffe1\uffe5\uffe6]/;

// The period of an abbreviation is a comma after `convertSeparators`.
const CURRENCY_SIGN = `${CURRENCY_SYMBOL_PATTERN.source}|(?:kr|Rs|Rp)[.,]?|zł|Kč|[円元원]`;

const LEADING_SIGN_PATTERN = new RegExp(`^([+-]?) *(?:${CURRENCY_SIGN}) *`);
const TRAILING_SIGN_PATTERN = new RegExp(`(?:${CURRENCY_SIGN})$`);

/** Removes one currency sign from "-$5", "$-5", "R$ 5" or "5 €". */
export function removeCurrencySign(text: string): string {
  return LEADING_SIGN_PATTERN.test(text)
    ? text.replace(LEADING_SIGN_PATTERN, '$1')
    : text.replace(TRAILING_SIGN_PATTERN, '').trimEnd();
}
