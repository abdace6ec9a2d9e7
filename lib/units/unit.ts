import type { Decimal } from '@/lib/number/decimal';

export type Unit = {
  /** Unique within its quantity. Saved inputs store it, so it never changes. */
  id: string;
  name: string;
  symbol: string;
  /** Other spellings that a search accepts, such as "feet". */
  aliases?: readonly string[];
  /**
   * The units of a compound unit such as feet with inches, largest first.
   * A value in a compound unit is a value in its first part.
   */
  parts?: readonly Unit[];
  /** True when a larger value is a smaller amount of the base unit, as with L/100 km. */
  isReciprocal?: boolean;
  /** Throws an InputError for an impossible value, such as a temperature below absolute zero. */
  convertToBase: (value: Decimal) => Decimal;
  convertFromBase: (baseValue: Decimal) => Decimal;
};

export type Quantity = {
  id: string;
  name: string;
  units: readonly Unit[];
  /** The conversion that a converter opens on. */
  example: { value: string; fromUnitId: string; toUnitId: string };
  /** True when negative values are in everyday use, as with temperature and voltage. */
  isSigned?: boolean;
};

export function getUnit(quantity: Quantity, unitId: string): Unit {
  const unit = quantity.units.find(({ id }) => id === unitId);
  if (!unit) throw new RangeError(`Quantity "${quantity.id}" has no unit with id "${unitId}"`);
  return unit;
}
