import { ALL_QUANTITIES } from '@/lib/units/allQuantities';
import type { Quantity, Unit } from '@/lib/units/unit';

import { createSpellingIndex, type Match } from './spellingIndex';

export type UnitMatch = Match<{ quantity: Quantity; unit: Unit }>;

const UNIT_ENTRIES = ALL_QUANTITIES.flatMap((quantity) =>
  quantity.units.map((unit) => ({ quantity, unit })),
);
const COMPOUND_ENTRIES = UNIT_ENTRIES.filter(({ unit }) => unit.parts);

/** Symbols in mixed case, such as "mWh" and "Mg", whose first letter tells milli from mega. */
const MILLI_SYMBOL_PATTERN = /^m[a-z]?[A-Z]/;
const MEGA_SYMBOL_PATTERN = /^M[a-z]$/;

/** "5 ft - 3 in" and "2 h * 3" are calculations. The hyphen of 5'-9" has no space before it. */
const OPERATOR_PATTERN = /\*| -/;

function listSpellings({ name, symbol, aliases = [] }: Unit): string[] {
  // A name that is also the symbol keeps its case: "Gal" is an acceleration and "gal" a volume.
  return [name === symbol ? name : name.toLowerCase(), symbol, ...aliases];
}

const findBySpelling = createSpellingIndex(UNIT_ENTRIES, ({ unit }) => listSpellings(unit));

function hasOppositePrefix(text: string, { id }: Unit): boolean {
  if (id.startsWith('mega')) return MILLI_SYMBOL_PATTERN.test(text);
  return id.startsWith('milli') && MEGA_SYMBOL_PATTERN.test(text);
}

/** Returns the units that `text` can name, those of everyday quantities first. */
export function findUnits(text: string): UnitMatch[] {
  return findBySpelling(text).filter(({ unit }) => !hasOppositePrefix(text.trim(), unit));
}

/** Returns the compound units that start with `partTexts`. The last may be empty, as in 5'9. */
export function findCompoundUnits(partTexts: readonly string[]): UnitMatch[] {
  if (partTexts.length < 2 || partTexts.some((text) => OPERATOR_PATTERN.test(text))) return [];

  function matchesPart(part: Unit | undefined, index: number): boolean {
    const isOmitted = partTexts[index] === '' && index === partTexts.length - 1;
    if (isOmitted) return part !== undefined;
    return findUnits(partTexts[index]).some(({ unit }) => unit === part);
  }

  return COMPOUND_ENTRIES.filter(({ unit }) =>
    partTexts.every((_, index) => matchesPart(unit.parts?.[index], index)),
  ).map((entry) => ({ ...entry, isExactCase: true }));
}
