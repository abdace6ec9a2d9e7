import { createSearch, normalizeSearchText } from '@/lib/text/createSearch';

import type { Quantity } from './unit';

/** A shorter text is a symbol, and has no plural: "ms" is not several meters. */
const MIN_WORD_LENGTH = 3;

/** Returns the names, symbols and aliases of the units of `quantity`, with their plurals. */
export function listUnitSpellings({ units }: Quantity): string[] {
  return units
    .flatMap(({ name, symbol, aliases = [] }) => [name, symbol, ...aliases])
    .flatMap((spelling) =>
      spelling.length < MIN_WORD_LENGTH ? spelling : [spelling, `${spelling}s`],
    );
}

/** Returns the quantity that `query` names, by its own name or by that of one of its units. */
export function findQuantity(quantities: readonly Quantity[], query: string): Quantity | undefined {
  if (normalizeSearchText(query) === '') return undefined;

  const listTerms = (getNames: (quantity: Quantity) => string[]) =>
    quantities.flatMap((quantity) => getNames(quantity).map((name) => ({ name, quantity })));
  const terms = [...listTerms(({ name, id }) => [name, id]), ...listTerms(listUnitSpellings)];
  const searchTerms = createSearch(terms, ({ name }) => ({ name, keywords: [] }));
  return searchTerms(query)[0]?.quantity;
}
