import { SIGNIFICANT_DIGITS, type DecimalValue } from './decimal';
import { localizePlainText, type DisplayOptions } from './formatDecimal';
import { convertSeparators, type NumberFormat } from './numberFormat';
import { toFixedText, toIntegerText, toRoundedText, toSignificantText } from './plainText';

/** Every function rounds half up, and throws a CalculationError for a NaN or infinite value. */
export type NumberFormatter = DisplayOptions & {
  /** Gives number text with a dot and no grouping the notation of this formatter. */
  localizeText: (plainText: string) => string;
  /** Drops trailing zeros. `maxDecimals` defaults to the `decimals` option. */
  formatNumber: (value: DecimalValue, maxDecimals?: number) => string;
  /** Shows all of up to SIGNIFICANT_DIGITS digits. */
  formatExact: (value: DecimalValue) => string;
  /** Keeps trailing zeros, so a tiny value shows as "0.00". */
  formatFixed: (value: DecimalValue, decimals: number) => string;
  /** Adds no currency sign. `minorUnits` defaults to 2. */
  formatMoney: (value: DecimalValue, minorUnits?: number) => string;
  /** Shows 12.5 as "12.5%". */
  formatPercent: (percent: DecimalValue, maxDecimals?: number) => string;
  /** Rounds to `digitCount` significant digits and drops trailing zeros. */
  formatSignificant: (value: DecimalValue, digitCount: number) => string;
  /** Shows every digit, never an exponent. */
  formatInteger: (value: DecimalValue | bigint) => string;
  /** Joins with a delimiter that differs from the decimal separator. */
  formatList: (texts: readonly string[]) => string;
};

const LIST_DELIMITERS: Record<NumberFormat, string> = { dot: ', ', comma: '; ' };

function createFormatter(
  options: DisplayOptions,
  localizeText: (plainText: string) => string,
): NumberFormatter {
  const formatNumber = (value: DecimalValue, maxDecimals = options.decimals) =>
    localizeText(toRoundedText(value, maxDecimals));
  const formatFixed = (value: DecimalValue, decimals: number) =>
    localizeText(toFixedText(value, decimals, options.decimals));
  const formatSignificant = (value: DecimalValue, digitCount: number) =>
    localizeText(toSignificantText(value, digitCount));

  return {
    ...options,
    localizeText,
    formatNumber,
    formatFixed,
    formatSignificant,
    formatExact: (value) => formatSignificant(value, SIGNIFICANT_DIGITS),
    formatMoney: (value, minorUnits = 2) => formatFixed(value, minorUnits),
    formatPercent: (percent, maxDecimals) => `${formatNumber(percent, maxDecimals)}%`,
    formatInteger: (value) => localizeText(toIntegerText(value)),
    formatList: (texts) => texts.join(LIST_DELIMITERS[options.numberFormat]),
  };
}

export function createDisplayFormatter(options: DisplayOptions): NumberFormatter {
  return createFormatter(options, (text) => localizePlainText(text, options.numberFormat));
}

/** Writes no grouping and an ASCII minus, so that the text pastes into a spreadsheet. */
export function createClipboardFormatter(options: DisplayOptions): NumberFormatter {
  return createFormatter(options, (text) => convertSeparators(text, options.numberFormat));
}
