import { Decimal } from '@/lib/number/decimal';
import { MASS } from '@/lib/units/quantities/mass';
import { VOLUME } from '@/lib/units/quantities/volume';

import type { UnitMatch } from './findUnits';

export type UnitPair = { from: UnitMatch; to: UnitMatch };

function isCookingPair({ from, to }: UnitPair): boolean {
  return [from, to].every(({ quantity }) => quantity === MASS || quantity === VOLUME);
}

function countExactCases({ from, to }: UnitPair): number {
  return Number(from.isExactCase) + Number(to.isExactCase);
}

/** True for two different units of one quantity. */
function isPlainConversion({ from, to }: UnitPair): boolean {
  return from.quantity === to.quantity && from.unit !== to.unit;
}

/** True for milliwatt with kilowatt, where "mw" is more likely a megawatt. */
function isMilliBesideLargeUnit({ from, to }: UnitPair): boolean {
  const units = [from.unit, to.unit];
  return (
    units.some(({ id }) => id.startsWith('milli')) &&
    units.some((unit) => unit.convertToBase(new Decimal(1)).greaterThan(1))
  );
}

/**
 * Returns the most likely convertible pair: exact case first, then units of
 * similar size, then table order. An ingredient makes weight to volume as likely as any, so its
 * "oz" is a weight.
 */
export function selectUnitPair(
  fromUnits: readonly UnitMatch[],
  toUnits: readonly UnitMatch[],
  hasIngredient: boolean,
): UnitPair | undefined {
  const getScore = (pair: UnitPair) =>
    4 * countExactCases(pair) +
    2 * Number(!hasIngredient && isPlainConversion(pair)) +
    Number(!isMilliBesideLargeUnit(pair));

  return fromUnits
    .flatMap((from) => toUnits.map((to) => ({ from, to })))
    .filter((pair) => pair.from.quantity === pair.to.quantity || isCookingPair(pair))
    .sort((left, right) => getScore(right) - getScore(left))[0];
}
