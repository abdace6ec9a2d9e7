import { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { getUnitParts, splitIntoParts } from './compoundUnit';
import { convertUnit } from './convertUnit';
import type { Unit } from './unit';

/** The symbols that follow a number without a space. */
export const ANGLE_MARKS = ['°', '′', '″'];

/** From this magnitude a number shows with an exponent, which leaves no digits for smaller parts. */
const MIN_SCIENTIFIC_MAGNITUDE = new Decimal('1e21');

/** Returns one number text, without a symbol, for each part of `unit`. */
export function formatParts(
  value: Decimal,
  unit: Unit,
  formatter: NumberFormatter,
  maxDecimals = formatter.decimals,
): string[] {
  const formatNumber = (number: Decimal) => formatter.formatNumber(number, maxDecimals);
  const { parts } = unit;
  if (!parts) return [formatNumber(value)];

  const lastPart = parts[parts.length - 1];
  const total = convertUnit(value, unit, lastPart);
  if (total.abs().greaterThanOrEqualTo(MIN_SCIENTIFIC_MAGNITUDE)) {
    return parts.map((_, index) => (index === 0 ? formatNumber(value) : '0'));
  }

  // A value that would round to 0 keeps its digits, and the formatter gives it an exponent.
  const isTiny = total.toDecimalPlaces(maxDecimals).isZero();
  const partValues = splitIntoParts(value, unit, isTiny ? total.decimalPlaces() : maxDecimals);
  const negativeZeroText = formatter.localizeText('-0');
  return partValues.map((partValue) =>
    partValue.isZero() && partValue.isNegative() ? negativeZeroText : formatNumber(partValue),
  );
}

export function appendUnitSymbol(text: string, { symbol }: Unit): string {
  return ANGLE_MARKS.includes(symbol) ? text + symbol : `${text} ${symbol}`;
}

/** Returns text such as "70 kg", "57.3°" or "5 ft 9 in". */
export function formatMeasurement(
  value: Decimal,
  unit: Unit,
  formatter: NumberFormatter,
  maxDecimals?: number,
): string {
  const texts = formatParts(value, unit, formatter, maxDecimals);
  return getUnitParts(unit)
    .map((part, index) => appendUnitSymbol(texts[index], part))
    .join(' ');
}
