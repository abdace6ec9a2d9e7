import { removeCurrencySign } from './currencySign';
import { Decimal } from './decimal';
import { splitMixedNumber, type MixedNumber } from './mixedNumber';
import { normalizeCharacters } from './normalizeCharacters';
import { convertSeparators, type NumberFormat } from './numberFormat';
import { forceDecimalSeparator, normalizeNumberLiteral } from './numberLiteral';

export const MAX_NUMBER_TEXT_LENGTH = 500;

/** A larger exponent makes `toFixed` and `mod` hang, or turns the value into 0 or Infinity. */
const MAX_EXPONENT = 9999;

const PLAIN_NUMBER_PATTERN = /^-?\d+(?:\.\d+)?$/;
const ONE = new Decimal(1);

/** The denominator is positive. Neither part has to be an integer: "1.5" is 1.5 over 1. */
type Quotient = { numerator: Decimal; denominator: Decimal };

function normalizeZero(value: Decimal): Decimal {
  return value.isZero() ? value.abs() : value;
}

function parseLiteral(text: string): Decimal | null {
  const plainText = normalizeNumberLiteral(text.trim());
  if (plainText === null) return null;
  const [, exponent = '0'] = plainText.split('E');
  return Math.abs(Number(exponent)) > MAX_EXPONENT ? null : new Decimal(plainText);
}

function convertMixedNumber({ whole, numerator, denominator }: MixedNumber): Quotient {
  const improperNumerator = BigInt(whole) * BigInt(denominator) + BigInt(numerator);
  return {
    numerator: new Decimal(improperNumerator.toString()),
    denominator: new Decimal(denominator),
  };
}

function parseUnsignedQuotient(text: string): Quotient | null {
  const mixedNumber = splitMixedNumber(text);
  if (mixedNumber) return convertMixedNumber(mixedNumber);

  const parts = text.split('/');
  if (parts.length > 2) return null;
  const [numerator, denominator = ONE] = parts.map(parseLiteral);
  return numerator && denominator && !denominator.isZero() ? { numerator, denominator } : null;
}

/** Returns the exact value of `text` before division, or null when it is not one number. */
export function parseQuotient(text: string, numberFormat: NumberFormat): Quotient | null {
  if (text.length > MAX_NUMBER_TEXT_LENGTH) return null;

  // Converting first keeps the full-width and Arabic separators independent of `numberFormat`.
  const dotText = normalizeCharacters(convertSeparators(text, numberFormat));
  const signedText = removeCurrencySign(dotText.trim());
  const quotient = parseUnsignedQuotient(signedText.replace(/^[+-] */, ''));
  if (!quotient || !signedText.startsWith('-')) return quotient;
  return { ...quotient, numerator: normalizeZero(quotient.numerator.negated()) };
}

/**
 * Returns the finite value of a number as people type or paste it, or null for any other text.
 * Both separators are accepted; `numberFormat` only decides between "1,234" and "1.234".
 */
export function parseDecimal(text: string, numberFormat: NumberFormat): Decimal | null {
  if (text.length > MAX_NUMBER_TEXT_LENGTH) return null;

  // Fast path for the values of a long list.
  const dotText = convertSeparators(text, numberFormat);
  if (PLAIN_NUMBER_PATTERN.test(dotText)) return normalizeZero(new Decimal(dotText));

  const quotient = parseQuotient(dotText, 'dot');
  if (!quotient) return null;
  const { numerator, denominator } = quotient;
  // Division rounds to the working precision, even by 1.
  return denominator.equals(ONE) ? numerator : numerator.dividedBy(denominator);
}

/** Reads "12,5%" as 12.5. A single separator is always the decimal separator. */
export function parsePercent(text: string): Decimal | null {
  if (text.length > MAX_NUMBER_TEXT_LENGTH) return null;
  const numberText = normalizeCharacters(text).trim().replace(/%$/, '');
  return parseDecimal(forceDecimalSeparator(numberText), 'dot');
}

/**
 * When the single separator of `text` is read as grouping, returns `text` with the decimal
 * separator of `numberFormat` instead. Otherwise returns null.
 */
export function getDecimalAlternative(text: string, numberFormat: NumberFormat): string | null {
  const value = parseDecimal(text, numberFormat);
  if (!value) return null;

  const parts = text.split(/[.,\uff0c\u060c]/);
  if (parts.length !== 2) return null;

  const alternative = parts.join(convertSeparators('.', numberFormat));
  const alternativeValue = parseDecimal(alternative, numberFormat);
  return alternativeValue && !alternativeValue.equals(value) ? alternative : null;
}
