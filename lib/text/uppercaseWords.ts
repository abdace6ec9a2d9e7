const UNIT_PREPOSITIONS = ['per', 'in'];

/**
 * Converts the words of a label to upper case and keeps the case of its symbols, where case carries
 * meaning: single letters (side a, angle A), anything with a digit, a Greek letter or an inner
 * capital (r², σ, kWh), and a short unit after "per" or "in" (per kg).
 */
export function uppercaseWords(label: string): string {
  return label
    .split(' ')
    .map((token, index, tokens) => {
      const isWord = /^\(?[A-Za-z][a-z'’-]+[,.:)]?$/.test(token);
      const isUnit =
        UNIT_PREPOSITIONS.includes(tokens[index - 1]?.toLowerCase()) && token.length <= 2;
      const isArticle = token === 'a' && /^[a-z]{4,}/.test(tokens[index + 1] ?? '');
      return (isWord && !isUnit) || isArticle ? token.toUpperCase() : token;
    })
    .join(' ');
}
