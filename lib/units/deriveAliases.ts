/** Returns the plural where it is not `name` plus a final -s: "square feet", "miles per hour". */
function getIrregularPlural(name: string): string {
  const qualifierIndex = name.search(/ (per|of) |$/);
  const noun = name.slice(0, qualifierIndex);
  const qualifier = name.slice(qualifierIndex);
  if (noun.endsWith('foot')) return noun.replace(/foot$/, 'feet') + qualifier;
  if (noun.endsWith('inch')) return `${noun}es${qualifier}`;
  return qualifier ? `${noun}s${qualifier}` : name;
}

function getBritishSpelling(name: string): string {
  return name.replace(/(met|lit)er/g, '$1re');
}

/** Returns `symbol` in the characters of a phone keyboard: "m2" for m², "um" for µm. */
function getKeyboardSpelling(symbol: string): string {
  return symbol
    .replace('²', '2')
    .replace('³', '3')
    .replace('µ', 'u')
    .replace('Ω', 'ohm')
    .replace('·', ' ');
}

/** Returns the spellings of a unit that follow by rule from its `name` and `symbol`. */
export function deriveAliases(name: string, symbol: string): string[] {
  const singular = name.toLowerCase();
  const names = [singular, getIrregularPlural(singular)];
  const spellings = new Set([
    ...names,
    ...names.map(getBritishSpelling),
    getKeyboardSpelling(symbol),
  ]);
  return [...spellings].filter((spelling) => spelling !== singular && spelling !== symbol);
}
