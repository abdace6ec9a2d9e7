import { Decimal } from '@/lib/number/decimal';
import { convertUnit } from '@/lib/units/convertUnit';
import { getUnit } from '@/lib/units/unit';

import { createCookingQuantity } from './cookingQuantity';
import { INGREDIENTS, restoreIngredient } from './ingredients';

function convertAmount(amount: string, fromUnitId: string, ingredientId: string, toUnitId: string) {
  const quantity = createCookingQuantity(restoreIngredient(ingredientId));
  return convertUnit(
    new Decimal(amount),
    getUnit(quantity, fromUnitId),
    getUnit(quantity, toUnitId),
  ).toString();
}

it.each([
  ['1', 'us-cup', 'honey', 'milliliter', '236.5882365'],
  ['1.5', 'us-cup', 'all-purpose-flour', 'gram', '187.5'],
  ['100', 'gram', 'granulated-sugar', 'us-cup', '0.5'],
  ['8', 'us-tablespoon', 'butter', 'gram', '113.5'],
  ['1', 'metric-cup', 'water', 'gram', '250'],
  ['1', 'australian-tablespoon', 'water', 'metric-teaspoon', '4'],
  ['1', 'uk-imperial-cup', 'water', 'milliliter', '284.130625'],
  ['1', 'uk-imperial-tablespoon', 'water', 'milliliter', '17.7581640625'],
  ['3', 'uk-imperial-teaspoon', 'water', 'uk-imperial-tablespoon', '1'],
  ['1', 'pound', 'honey', 'gram', '453.59237'],
])('converts %s %s of %s to %s as %s', (amount, fromUnitId, ingredientId, toUnitId, expected) => {
  expect(convertAmount(amount, fromUnitId, ingredientId, toUnitId)).toBe(expected);
});

it.each(INGREDIENTS)('converts 100 g of $name to cups and back', ({ id }) => {
  const cups = convertAmount('100', 'gram', id, 'us-cup');
  expect(convertAmount(cups, 'us-cup', id, 'gram')).toBe('100');
});

it('refuses a negative amount', () => {
  expect(() => convertAmount('-1', 'us-cup', 'water', 'gram')).toThrow(
    'Enter an amount of 0 or more',
  );
});

it('replaces an unknown ingredient id with all-purpose flour', () => {
  expect(restoreIngredient('unknown').name).toBe('All-purpose flour');
});
