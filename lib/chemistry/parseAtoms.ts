import { InputError } from '@/lib/InputError';
import { Decimal } from '@/lib/number/decimal';

import { findElement, type ChemicalElement } from './elements';

const MAX_BRACKET_DEPTH = 10;
const CLOSING_BRACKETS: Partial<Record<string, string>> = { '(': ')', '[': ']', '{': '}' };

/** A symbol or any other code point, and the digits that follow it. */
const TOKEN_PATTERN = /([A-Z][a-z]?|.)(\d*)/gu;

export type AtomCount = { element: ChemicalElement; count: Decimal };

/** `atomIndex` is the index of the first atom inside the bracket. */
type OpenBracket = { bracket: string; atomIndex: number };

export function multiplyAtoms(atoms: readonly AtomCount[], factor: Decimal): AtomCount[] {
  return atoms.map(({ element, count }) => ({ element, count: count.times(factor) }));
}

function parseCount(digits: string): Decimal {
  if (digits.startsWith('0')) {
    throw new InputError('A count cannot start with 0. For oxygen, type the letter O.');
  }
  return new Decimal(digits || 1);
}

function popMatchingBracket(openBrackets: OpenBracket[], closingBracket: string): OpenBracket {
  const openBracket = openBrackets.pop();
  if (!openBracket) throw new InputError(`The bracket “${closingBracket}” was never opened`);
  if (CLOSING_BRACKETS[openBracket.bracket] !== closingBracket) {
    throw new InputError(`The bracket “${openBracket.bracket}” is closed by “${closingBracket}”`);
  }
  return openBracket;
}

/** Returns one entry for each symbol in `text`, a formula without hydrate dots. */
export function parseAtoms(text: string): AtomCount[] {
  const atoms: AtomCount[] = [];
  const openBrackets: OpenBracket[] = [];

  for (const [, token, digits] of text.matchAll(TOKEN_PATTERN)) {
    const element = findElement(token);
    if (element) {
      atoms.push({ element, count: parseCount(digits) });
    } else if (token in CLOSING_BRACKETS) {
      if (digits !== '') throw new InputError(`Put an element after “${token}”, not a number`);
      if (openBrackets.length === MAX_BRACKET_DEPTH) {
        throw new InputError(`Use at most ${MAX_BRACKET_DEPTH} levels of brackets`);
      }
      openBrackets.push({ bracket: token, atomIndex: atoms.length });
    } else if (Object.values(CLOSING_BRACKETS).includes(token)) {
      const groupAtoms = atoms.splice(popMatchingBracket(openBrackets, token).atomIndex);
      if (groupAtoms.length === 0) throw new InputError('Put an element between the brackets');
      atoms.push(...multiplyAtoms(groupAtoms, parseCount(digits)));
    } else {
      throw new InputError(`“${token}” does not belong here`);
    }
  }

  const unclosedBracket = openBrackets.pop()?.bracket;
  if (unclosedBracket) throw new InputError(`The bracket “${unclosedBracket}” is not closed`);
  return atoms;
}
