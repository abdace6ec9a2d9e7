export type Match<Item> = Item & { isExactCase: boolean };

/** A shorter text is a symbol, and no plural: "ms" is not several meters. */
const PLURAL_PATTERN = /.[^/]s$/i;

const REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  [/\^?[2²]/g, '2'],
  [/\^?[3³]/g, '3'],
  // The micro sign and the Greek letter
  [/[\u00b5\u03bc]/g, 'u'],
  [/℃/g, '°C'],
  [/℉/g, '°F'],
  [/[“”]|''/g, '"'],
  // Any separator but a single space before a word
  [/(?! \w)[\s.,·*-]+/g, ' '],
  [/ ?\/ ?| per /gi, '/'],
  [/\/(?:hour|hr)\b/gi, '/h'],
  [/\/minute\b/gi, '/min'],
  [/\/sec(?:ond)?\b/gi, '/s'],
  [/\bsquare /gi, 'sq '],
  [/\bcubic /gi, 'cu '],
  [/(?:\bdeg(?:rees?)?\b|[°º˚]) ?/gi, '°'],
];

const VARIANT_PATTERN = new RegExp(REPLACEMENTS.map(([{ source }]) => source).join('|'), 'i');

/** Gives the variants of a spelling, such as "sq. ft" and "square ft", one form. Keeps the case. */
function normalizeSpelling(spelling: string): string {
  // Most of the indexed spellings need no replacement, and one test is cheaper than trying each.
  if (!VARIANT_PATTERN.test(spelling)) return spelling.trim();
  return REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    spelling,
  ).trim();
}

/** Indexes `items` and returns a function that lists those spelled `text`, or its singular. */
export function createSpellingIndex<Item>(
  items: readonly Item[],
  listSpellings: (item: Item) => readonly string[],
): (text: string) => Match<Item>[] {
  const entriesByKey = new Map<string, { item: Item; spellings: string[] }[]>();
  for (const item of items) {
    const spellings = listSpellings(item).map(normalizeSpelling);
    for (const key of new Set(spellings.map((spelling) => spelling.toLowerCase()))) {
      entriesByKey.set(key, [...(entriesByKey.get(key) ?? []), { item, spellings }]);
    }
  }

  function getMatches(spelling: string): Match<Item>[] {
    return (entriesByKey.get(spelling.toLowerCase()) ?? []).map(({ item, spellings }) => ({
      ...item,
      isExactCase: spellings.includes(spelling),
    }));
  }

  return function findMatches(text) {
    const spelling = normalizeSpelling(text);
    const singulars = PLURAL_PATTERN.test(spelling) ? [spelling.slice(0, -1)] : [];
    return [spelling, ...singulars].flatMap(getMatches);
  };
}
