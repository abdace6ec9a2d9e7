export type SearchableText = { name: string; keywords: readonly string[] };

/** Lower-cases `text`, removes accents and apostrophes, and separates words by single spaces. */
export function normalizeSearchText(text: string): string {
  return text
    .replace(/['’‘`´ʼ]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\s\-–_/&(),·]+/g, ' ')
    .trim();
}

/** Texts are padded with spaces, so that ` ${word}` matches at the start of any word. */
type IndexEntry<Item> = { item: Item; name: string; allText: string };

/** Returns the rank of the best kind of match, 0 being the best, or −1 when there is no match. */
function getMatchRank({ name, allText }: IndexEntry<unknown>, query: string): number {
  const words = query.split(' ');
  const startsWordsOf = (text: string) => words.every((word) => text.includes(` ${word}`));
  return [
    name === ` ${query} `,
    name.startsWith(` ${query}`),
    startsWordsOf(name),
    allText.includes(` ${query} `),
    startsWordsOf(allText),
    query.length >= 3 && name.includes(query),
  ].indexOf(true);
}

/** Indexes `items` and returns a function that lists those matching a query, name matches first. */
export function createSearch<Item>(
  items: readonly Item[],
  getText: (item: Item) => SearchableText,
): (query: string) => readonly Item[] {
  let index: IndexEntry<Item>[] | undefined;

  function createEntry(item: Item): IndexEntry<Item> {
    const { name, keywords } = getText(item);
    return {
      item,
      name: ` ${normalizeSearchText(name)} `,
      allText: ` ${normalizeSearchText([name, ...keywords].join(' '))} `,
    };
  }

  return function searchItems(query) {
    const normalizedQuery = normalizeSearchText(query);
    if (normalizedQuery === '') return items;

    index ??= items.map(createEntry);
    return index
      .map((entry) => ({ item: entry.item, rank: getMatchRank(entry, normalizedQuery) }))
      .filter(({ rank }) => rank >= 0)
      .sort((left, right) => left.rank - right.rank)
      .map(({ item }) => item);
  };
}
