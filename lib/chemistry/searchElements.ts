import { createSearch, normalizeSearchText } from '@/lib/text/createSearch';

import { ELEMENTS, findElementIgnoringCase, type ChemicalElement } from './elements';

const ALTERNATIVE_NAMES: Partial<Record<string, string[]>> = {
  Al: ['Aluminium'],
  S: ['Sulphur'],
  Cs: ['Caesium'],
  W: ['Wolfram'],
};

const searchByName = createSearch(ELEMENTS, ({ name, symbol }) => ({
  name,
  keywords: [symbol, ...(ALTERNATIVE_NAMES[symbol] ?? [])],
}));

/** Returns the elements that match an atomic number, a symbol or a name, an exact symbol first. */
export function searchElements(query: string): readonly ChemicalElement[] {
  const text = normalizeSearchText(query);
  if (text === '') return [];
  if (/^\d+$/.test(text)) return ELEMENTS.filter(({ number }) => number === Number(text));

  const symbolMatch = findElementIgnoringCase(text);
  const nameMatches = searchByName(text).filter((element) => element !== symbolMatch);
  return symbolMatch ? [symbolMatch, ...nameMatches] : nameMatches;
}
