import { InputError } from '@/lib/InputError';
import { Decimal, dropGuardDigits } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { assertInRange, type LimitSide, type NumberRange } from '@/lib/number/numberRange';
import { parseFieldNumber } from '@/lib/number/parseFieldNumber';

import { getSmallestPart, getUnitParts, joinParts } from './compoundUnit';
import { convertUnit } from './convertUnit';
import { formatMeasurement } from './formatMeasurement';
import type { Unit } from './unit';

/** `value` is in `unit`, and `baseValue` in the base unit of the quantity. */
export type Measurement = { value: Decimal; unit: Unit; baseValue: Decimal };

const LIMIT_DIGIT_COUNT = 4;
const MAX_LIMIT_DECIMALS = 12;

/** Parses one stored text per part of `unit`. An empty part counts as 0 when another is filled. */
export function parsePartTexts(texts: readonly string[], unit: Unit): Decimal {
  const partTexts = getUnitParts(unit).map((_, index) => (texts[index] ?? '').trim());
  const emptyPartText = partTexts.some((text) => text !== '') ? '0' : '';
  const partValues = partTexts.map((text) => parseFieldNumber(text || emptyPartText));
  if (partValues.slice(1).some((partValue) => partValue.lessThan(0))) {
    throw new InputError('Put the minus sign on the first number');
  }
  // The parser drops the sign of "-0", which −0° 30′ needs.
  if (/^[-−–]/.test(partTexts[0])) partValues[0] = partValues[0].abs().negated();
  return joinParts(partValues, unit);
}

/** Throws for decimals in the first part of a compound unit: 5.11 ft usually means 5 ft 11 in. */
export function assertWholeFirstPart([firstText = '']: readonly string[], unit: Unit): void {
  if (unit.parts && /[.,]\d*[1-9]/.test(firstText)) {
    throw new InputError(`Enter ${unit.name.toLowerCase()} in separate boxes`);
  }
}

function convertRange(baseRange: NumberRange, unit: Unit): NumberRange {
  const [min, max, greaterThan, lessThan] = [
    baseRange.min,
    baseRange.max,
    baseRange.greaterThan,
    baseRange.lessThan,
  ].map((limit) => (limit === undefined ? undefined : unit.convertFromBase(new Decimal(limit))));
  return unit.isReciprocal
    ? { min: max, max: min, greaterThan: lessThan, lessThan: greaterThan }
    : { min, max, greaterThan, lessThan };
}

/** Rounds toward the inside of the range, so that the limit in a message is itself accepted. */
function roundLimit(limit: Decimal, unit: Unit, side: LimitSide): Decimal {
  const smallestPart = getSmallestPart(unit);
  const rounding = side === 'lower' ? Decimal.ROUND_CEIL : Decimal.ROUND_FLOOR;
  const partValue = dropGuardDigits(convertUnit(limit, unit, smallestPart));
  return convertUnit(
    partValue.toSignificantDigits(LIMIT_DIGIT_COUNT, rounding),
    smallestPart,
    unit,
  );
}

/** Throws an InputError that states the limits in `unit` when `value` is outside `baseRange`. */
export function createMeasurement(
  value: Decimal,
  unit: Unit,
  baseRange: NumberRange,
  formatter: NumberFormatter,
): Measurement {
  assertInRange(value, convertRange(baseRange, unit), (limit, side) =>
    formatMeasurement(
      roundLimit(new Decimal(limit), unit, side),
      unit,
      formatter,
      MAX_LIMIT_DECIMALS,
    ),
  );
  return { value, unit, baseValue: unit.convertToBase(value) };
}
