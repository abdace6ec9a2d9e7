import { ALL_QUANTITIES } from '@/lib/units/allQuantities';
import type { Quantity, Unit } from '@/lib/units/unit';

import { createSpellingIndex, type Match } from './spellingIndex';

export type UnitMatch = Match<{ quantity: Quantity; unit: Unit }>;

const UNIT_ENTRIES = ALL_QUANTITIES.flatMap((quantity) =>
  quantity.units.map((unit) => ({ quantity, unit })),
);
const COMPOUND_ENTRIES = UNIT_ENTRIES.filter(({ unit }) => unit.parts);

/** Returns the units that a text can name, those of everyday quantities first. */
export const findUnits = createSpellingIndex(UNIT_ENTRIES, ({ unit }) => [
  unit.name.toLowerCase(),
  unit.symbol,
  ...(unit.aliases ?? []),
]);

/** Returns the compound units that start with `partTexts`. The last may be empty, as in 5'9. */
export function findCompoundUnits(partTexts: readonly string[]): UnitMatch[] {
  if (partTexts.length < 2) return [];

  function matchesPart(part: Unit | undefined, index: number): boolean {
    const isOmitted = partTexts[index] === '' && index === partTexts.length - 1;
    if (isOmitted) return part !== undefined;
    return findUnits(partTexts[index]).some(({ unit }) => unit === part);
  }

  return COMPOUND_ENTRIES.filter(({ unit }) =>
    partTexts.every((_, index) => matchesPart(unit.parts?.[index], index)),
  ).map((entry) => ({ ...entry, isExactCase: true }));
}
