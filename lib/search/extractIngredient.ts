import { INGREDIENTS, type Ingredient } from '@/lib/cooking/ingredients';

// Longest first, so that "peanut butter" is not read as butter.
const INGREDIENT_PATTERNS = INGREDIENTS.flatMap((ingredient) =>
  [ingredient.name, ...ingredient.aliases].map((spelling) => ({ ingredient, spelling })),
)
  .sort((left, right) => right.spelling.length - left.spelling.length)
  .map(({ ingredient, spelling }) => ({
    ingredient,
    pattern: new RegExp(`\\b(?:of +)?${spelling.replace(/\W+/g, '\\W+')}\\b`, 'i'),
  }));

/** In a recipe, "t" is a teaspoon and "T" a tablespoon, not a tonne. */
function expandSpoonSymbols(text: string): string {
  return text.replace(
    /(^|[^A-Za-z])([tT])\b/g,
    (_, prefix: string, symbol: string) => `${prefix}${symbol === 'T' ? 'tbsp' : 'tsp'}`,
  );
}

/** Returns the ingredient that `query` names, and `query` without it. */
export function extractIngredient(
  query: string,
): { ingredient: Ingredient; remainder: string } | undefined {
  const match = INGREDIENT_PATTERNS.find(({ pattern }) => pattern.test(query));
  if (!match) return undefined;
  const remainder = expandSpoonSymbols(query.replace(match.pattern, ''));
  return { ingredient: match.ingredient, remainder };
}
