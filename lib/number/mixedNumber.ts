import { normalizeNumberLiteral } from './numberLiteral';

/** The parts of a fraction or mixed number, as digits. `whole` is "0" for a bare fraction. */
export type MixedNumber = { whole: string; numerator: string; denominator: string };

const VULGAR_FRACTIONS: Record<string, string> = {
  '½': '1/2',
  '⅓': '1/3',
  '⅔': '2/3',
  '¼': '1/4',
  '¾': '3/4',
  '⅕': '1/5',
  '⅖': '2/5',
  '⅗': '3/5',
  '⅘': '4/5',
  '⅙': '1/6',
  '⅚': '5/6',
  '⅐': '1/7',
  '⅛': '1/8',
  '⅜': '3/8',
  '⅝': '5/8',
  '⅞': '7/8',
  '⅑': '1/9',
  '⅒': '1/10',
};

export const VULGAR_FRACTION_CHARACTERS = Object.keys(VULGAR_FRACTIONS).join('');

const MIXED_NUMBER_PATTERN = /^(.*\d) +([1-9]\d*) *\/ *(\d+)$/;

function expandVulgarFraction(text: string): string {
  const fraction: string | undefined = VULGAR_FRACTIONS[text.slice(-1)];
  return fraction ? `${text.slice(0, -1) || '0'} ${fraction}` : text;
}

/**
 * Splits "1 1/2", "1½" or "½", in the dot format. Returns null unless the fraction is proper,
 * because the space in "1 234/5" is digit grouping.
 */
export function splitMixedNumber(text: string): MixedNumber | null {
  const match = MIXED_NUMBER_PATTERN.exec(expandVulgarFraction(text));
  if (!match) return null;

  const [, wholeText, numerator, denominator] = match;
  const whole = normalizeNumberLiteral(wholeText);
  if (whole === null || /\D/.test(whole)) return null;
  return BigInt(numerator) < BigInt(denominator) ? { whole, numerator, denominator } : null;
}
