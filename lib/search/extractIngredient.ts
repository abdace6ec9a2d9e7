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

/** Returns the ingredient that `query` names, and `query` without it. */
export function extractIngredient(
  query: string,
): { ingredient: Ingredient; remainder: string } | undefined {
  const match = INGREDIENT_PATTERNS.find(({ pattern }) => pattern.test(query));
  return match && { ingredient: match.ingredient, remainder: query.replace(match.pattern, '') };
}
