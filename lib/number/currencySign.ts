/** The cent sign is missing on purpose: "50¢" is not 50 in a price field. */
export const CURRENCY_SYMBOL_PATTERN =
  /[$£¤¥\u058f\u060b\u09f3\u0e3f\u17db\u20a0-\u20c1\ufdfc\uffe1\uffe5\uffe6]/;

// Not any letters, because the "M" of "5M€" changes the value.
const COUNTRY_PREFIX = '(?:AU?|CA?|CN|HK|JP|MX|NT|NZ|R|SG?|US)';

// The period of an abbreviation is a comma after `convertSeparators`.
const CURRENCY_SIGN = `${COUNTRY_PREFIX}?${CURRENCY_SYMBOL_PATTERN.source}|(?:kr|Rs|Rp)[.,]?|zł|Kč|[円元원]`;

const LEADING_SIGN_PATTERN = new RegExp(`^([+-]?) *(?:${CURRENCY_SIGN}) *`);
const TRAILING_SIGN_PATTERN = new RegExp(`(?:${CURRENCY_SIGN})$`);

/** Removes one currency sign from "-$5", "$-5", "R$ 5" or "5 €". */
export function removeCurrencySign(text: string): string {
  return LEADING_SIGN_PATTERN.test(text)
    ? text.replace(LEADING_SIGN_PATTERN, '$1')
    : text.replace(TRAILING_SIGN_PATTERN, '').trimEnd();
}
