import { ANGLE } from '@/lib/units/quantities/angle';
import { AREA } from '@/lib/units/quantities/area';
import { LENGTH } from '@/lib/units/quantities/length';
import { VOLUME } from '@/lib/units/quantities/volume';
import { getUnit, type Quantity, type Unit } from '@/lib/units/unit';

import type { UnitKind } from './measure';

export type UnitSet = Record<UnitKind, Unit>;

const LENGTH_UNIT_IDS = [
  'millimeter',
  'centimeter',
  'meter',
  'kilometer',
  'inch',
  'foot',
  'yard',
  'mile',
];

/** The length unit that suits an area or volume unit that is no square or cube of one. */
const MATCHING_LENGTH_UNIT_IDS: Record<string, string> = {
  hectare: 'meter',
  acre: 'foot',
  milliliter: 'centimeter',
  liter: 'centimeter',
  'us-fluid-ounce': 'inch',
  'us-gallon': 'inch',
  'uk-gallon': 'inch',
};

function restrictUnits(quantity: Quantity, unitIds: string[]): Quantity {
  return { ...quantity, units: quantity.units.filter(({ id }) => unitIds.includes(id)) };
}

function listUnitIds(prefix: 'square' | 'cubic'): string[] {
  return [
    ...LENGTH_UNIT_IDS.map((id) => `${prefix}-${id}`),
    ...Object.keys(MATCHING_LENGTH_UNIT_IDS),
  ];
}

/** The units that the geometry tools offer. */
export const QUANTITIES: Record<UnitKind, Quantity> = {
  length: restrictUnits(LENGTH, LENGTH_UNIT_IDS),
  area: restrictUnits(AREA, listUnitIds('square')),
  volume: restrictUnits(VOLUME, listUnitIds('cubic')),
  angle: restrictUnits(ANGLE, ['degree', 'radian']),
};

export const LITER = getUnit(VOLUME, 'liter');

/** Returns the units that Shape.solve takes, for the length unit that matches `unit`. */
export function getWorkingUnits(unit: Unit): UnitSet {
  const lengthUnitId = MATCHING_LENGTH_UNIT_IDS[unit.id] ?? unit.id.replace(/^(square|cubic)-/, '');
  return {
    length: getUnit(QUANTITIES.length, lengthUnitId),
    area: getUnit(QUANTITIES.area, `square-${lengthUnitId}`),
    volume: getUnit(QUANTITIES.volume, `cubic-${lengthUnitId}`),
    angle: getUnit(QUANTITIES.angle, 'degree'),
  };
}
