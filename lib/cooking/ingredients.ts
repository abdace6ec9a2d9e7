import type { DecimalValue } from '@/lib/number/decimal';
import { MILLILITER, US_GALLON } from '@/lib/units/factors';

export type Ingredient = {
  /** Saved inputs store it, so it never changes. */
  id: string;
  name: string;
  gramsPerUsCup: DecimalValue;
  /** Other names that a search accepts. */
  aliases: readonly string[];
};

/** In cubic meters. */
export const US_CUP = US_GALLON.div(16);

function defineIngredient(
  name: string,
  gramsPerUsCup: DecimalValue,
  aliases: readonly string[] = [],
): Ingredient {
  return { id: name.toLowerCase().replace(/\W+/g, '-'), name, gramsPerUsCup, aliases };
}

/** The most used first. USDA National Nutrient Database, Standard Reference 28; water is 1 g/mL. */
export const INGREDIENTS: readonly Ingredient[] = [
  defineIngredient('All-purpose flour', 125, ['flour', 'plain flour', 'maida']),
  defineIngredient('Butter', 227),
  defineIngredient('Granulated sugar', 200, ['sugar', 'white sugar']),
  defineIngredient('Brown sugar, packed', 220, ['brown sugar']),
  defineIngredient('Whole milk', 244, ['milk']),
  defineIngredient('Water', US_CUP.div(MILLILITER)),
  defineIngredient('Cocoa powder', 86, ['cocoa']),
  defineIngredient('Oats, dry', 81, ['oats', 'rolled oats']),
  defineIngredient('Bread flour', 137, ['strong flour']),
  defineIngredient('Whole-wheat flour', 120, ['wholemeal flour']),
  defineIngredient('Cornstarch', 128, ['cornflour']),
  defineIngredient('Powdered sugar, unsifted', 120, ['powdered sugar', 'icing sugar']),
  defineIngredient('Heavy cream', 238, ['cream', 'whipping cream']),
  defineIngredient('Plain yogurt', 245, ['yogurt', 'yoghurt']),
  defineIngredient('Sour cream', 230),
  defineIngredient('Olive oil', 216),
  defineIngredient('Canola oil', 218, ['oil', 'rapeseed oil']),
  defineIngredient('Honey', 339),
  defineIngredient('Maple syrup', 315),
  defineIngredient('White rice, raw', 185, ['rice', 'white rice']),
  defineIngredient('Table salt', 292, ['salt']),
  defineIngredient('Peanut butter', 258),
];

/** Returns the ingredient with `savedId`, or all-purpose flour when there is none. */
export function restoreIngredient(savedId: unknown): Ingredient {
  return INGREDIENTS.find(({ id }) => id === savedId) ?? INGREDIENTS[0];
}
