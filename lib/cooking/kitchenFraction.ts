import { Decimal, dropGuardDigits } from '@/lib/number/decimal';
import { parseDecimal } from '@/lib/number/parseDecimal';

/** Eighths and thirds are whole numbers of 24ths. */
const DENOMINATOR = 24;
const GLYPHS_BY_NUMERATOR: Record<number, string> = {
  0: '',
  3: '⅛',
  6: '¼',
  8: '⅓',
  9: '⅜',
  12: '½',
  15: '⅝',
  16: '⅔',
  18: '¾',
  21: '⅞',
};
const NUMERATORS = [...Object.keys(GLYPHS_BY_NUMERATOR).map(Number), DENOMINATOR];

const MAX_AMOUNT = 100;
/** Wide enough for every amount between ⅜ and ½, such as 100 mL in cups. */
const MAX_RELATIVE_ERROR = '0.15';

type KitchenFraction = { text: string; isExact: boolean };

/**
 * Returns the nearest amount in eighths or thirds, such as "1⅓". Returns null when that is off by
 * more than MAX_RELATIVE_ERROR, and for a value that is whole or above MAX_AMOUNT.
 */
export function findKitchenFraction(value: Decimal): KitchenFraction | null {
  if (dropGuardDigits(value).isInteger() || value.greaterThan(MAX_AMOUNT)) return null;

  const exactNumerator = dropGuardDigits(value.times(DENOMINATOR));
  const getError = (numerator: number) => exactNumerator.minus(numerator).abs();
  const wholeNumerator = value.floor().toNumber() * DENOMINATOR;
  const [nearest] = NUMERATORS.map((numerator) => wholeNumerator + numerator).sort((left, right) =>
    getError(left).comparedTo(getError(right)),
  );
  if (getError(nearest).greaterThan(exactNumerator.times(MAX_RELATIVE_ERROR))) return null;

  return {
    text: `${Math.floor(nearest / DENOMINATOR) || ''}${GLYPHS_BY_NUMERATOR[nearest % DENOMINATOR]}`,
    isExact: getError(nearest).isZero(),
  };
}

/** Replaces the fractional part of `text`, in the dot format, with `glyph`, or removes that glyph. */
export function toggleFraction(text: string, glyph: string): string {
  const whole = parseDecimal(text, 'dot')?.truncated() ?? new Decimal(0);
  if (text.endsWith(glyph)) return whole.toString();
  return whole.isZero() ? glyph : `${whole.toString()}${glyph}`;
}
