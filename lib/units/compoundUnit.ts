import {
  Decimal,
  dropGuardDigits,
  subtractWithoutResidue,
  sumDecimals,
} from '@/lib/number/decimal';

import { convertUnit } from './convertUnit';
import type { Unit } from './unit';

/** Returns the parts of a compound unit, or a simple unit as its own single part. */
export function getUnitParts(unit: Unit): readonly Unit[] {
  return unit.parts ?? [unit];
}

export function getSmallestPart(unit: Unit): Unit {
  const parts = getUnitParts(unit);
  return parts[parts.length - 1];
}

/** Adds `partValues` up in `unit`. A minus on the first part, even on 0, applies to the whole. */
export function joinParts(partValues: readonly Decimal[], unit: Unit): Decimal {
  const [firstValue, ...otherValues] = partValues;
  const [firstPart, ...otherParts] = getUnitParts(unit);
  const magnitude = sumDecimals([
    firstValue.abs(),
    ...otherValues.map((value, index) => convertUnit(value, otherParts[index], firstPart)),
  ]);
  return firstValue.isNegative() ? magnitude.negated() : magnitude;
}

/**
 * The inverse of `joinParts`. The last part is rounded to `decimals` before the split, so that
 * 5.9999 ft gives 6 ft 0 in. The first part carries the sign, as −0 when it is 0.
 */
export function splitIntoParts(value: Decimal, unit: Unit, decimals: number): Decimal[] {
  const { parts } = unit;
  if (!parts) return [dropGuardDigits(value).toDecimalPlaces(decimals)];

  const lastPart = getSmallestPart(unit);
  const total = dropGuardDigits(convertUnit(value, unit, lastPart)).toDecimalPlaces(decimals);
  const partValues: Decimal[] = [];
  let remainder = total.abs();
  for (const part of parts.slice(0, -1)) {
    const partSize = convertUnit(new Decimal(1), part, lastPart);
    const partValue = remainder.dividedToIntegerBy(partSize);
    partValues.push(partValue);
    remainder = subtractWithoutResidue(remainder, partValue.times(partSize));
  }
  if (total.lessThan(0)) partValues[0] = partValues[0].negated();
  return [...partValues, remainder];
}
