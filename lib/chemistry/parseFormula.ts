import { InputError } from '@/lib/InputError';
import { dropGuardDigits, sumDecimals, type Decimal } from '@/lib/number/decimal';

import type { ChemicalElement } from './elements';
import { normalizeFormula } from './normalizeFormula';
import { multiplyAtoms, parseAtoms, type AtomCount } from './parseAtoms';
import { resolveSymbols } from './resolveSymbols';
import { splitFormula, type FormulaPart } from './splitFormula';

export const MAX_FORMULA_LENGTH = 200;
const MAX_ATOM_COUNT = 1e9;

export type Formula = {
  parts: FormulaPart[];
  /** One entry for each element, in order of first appearance. */
  atoms: AtomCount[];
  totalAtomCount: Decimal;
  hasCharge: boolean;
};

function mergeAtoms(atoms: readonly AtomCount[]): AtomCount[] {
  const counts = new Map<ChemicalElement, Decimal>();
  for (const { element, count } of atoms) counts.set(element, count.plus(counts.get(element) ?? 0));
  return Array.from(counts, ([element, count]) => ({ element, count }));
}

/**
 * Parses a chemical formula, or throws an InputError that names the cause.
 *
 *   formula = part { dot part } [ charge ] [ state ]
 *   part    = [ coefficient ] term { term }
 *   term    = ( symbol | opening-bracket term { term } closing-bracket ) [ count ]
 */
export function parseFormula(input: string): Formula {
  if (input.length > MAX_FORMULA_LENGTH) {
    throw new InputError(`Use at most ${MAX_FORMULA_LENGTH} characters`);
  }
  const { text, hasCharge } = normalizeFormula(input);
  if (!/[a-z]/i.test(text)) throw new InputError('Enter a formula, such as H2O');

  const parts = splitFormula(resolveSymbols(text));
  const atoms = mergeAtoms(
    parts.flatMap((part) => multiplyAtoms(parseAtoms(part.text), part.coefficient)),
  );
  const totalAtomCount = sumDecimals(atoms.map(({ count }) => count));
  if (dropGuardDigits(totalAtomCount).greaterThan(MAX_ATOM_COUNT)) {
    throw new InputError('A formula can have at most a billion atoms');
  }
  return { parts, atoms, totalAtomCount, hasCharge };
}
