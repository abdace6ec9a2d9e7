/** The zeros of the Arabic-Indic, Persian, Devanagari, Bengali and Thai digits. */
const DIGIT_ZERO_CODES = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50];

const FULL_WIDTH_PATTERN = /[\uff01-\uff5e]/;
const FULL_WIDTH_OFFSET = 0xfee0;

const REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  // Soft hyphen, zero-width characters, direction marks and variation selectors
  [/[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060\u2061\u2066-\u2069\ufeff]|\ufe0f/, ''],
  // No-break, thin and other horizontal spaces
  [/[\u00a0\u2000-\u200a\u202f\u205f\u3000]/, ' '],
  // Hyphens, dashes and minus signs
  [/[\u2010-\u2015\u2212\u2796\ufe63]/, '-'],
  // Curly apostrophes and the Arabic thousands separator
  [/[\u2018\u2019\u02bc\u066c]/, "'"],
  // Fraction slash and division slash
  [/[\u2044\u2215]/, '/'],
  // Arabic decimal separator, comma and percent sign
  [/\u066b/, '.'],
  [/\u060c/, ','],
  [/\u066a/, '%'],
];

function normalizeCharacter(character: string): string {
  const code = character.charCodeAt(0);
  if (FULL_WIDTH_PATTERN.test(character)) return String.fromCharCode(code - FULL_WIDTH_OFFSET);

  const zeroCode = DIGIT_ZERO_CODES.find((zero) => code >= zero && code <= zero + 9);
  if (zeroCode !== undefined) return String(code - zeroCode);

  return REPLACEMENTS.find(([pattern]) => pattern.test(character))?.[1] ?? character;
}

/**
 * Replaces the Unicode variants of digits, signs, separators and spaces with ASCII, and removes
 * invisible characters. NFKC normalization would not do: it turns "2²" into 22.
 */
export function normalizeCharacters(text: string): string {
  return text.replace(/[\u0080-\uffff]/g, normalizeCharacter);
}
