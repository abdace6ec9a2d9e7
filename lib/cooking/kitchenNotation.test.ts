import { Decimal } from '@/lib/number/decimal';
import { createDisplayFormatter } from '@/lib/number/numberFormatter';
import { getUnit } from '@/lib/units/unit';

import { createCookingQuantity } from './cookingQuantity';
import { restoreIngredient } from './ingredients';
import { KITCHEN_NOTATION } from './kitchenNotation';

const flour = createCookingQuantity(restoreIngredient('all-purpose-flour'));
const gram = getUnit(flour, 'gram');
const cup = getUnit(flour, 'us-cup');

it.each([
  ['100', 10, '100 g = 0.8 US cup ≈ ¾ US cup'],
  ['62.5', 0, '62.5 g = 0.5 US cup = ½ US cup'],
  ['15.625', 2, '15.625 g = 0.125 US cup = ⅛ US cup'],
  ['250', 10, '250 g = 2 US cup'],
])('writes the equation for %s g of flour at %i decimals as "%s"', (grams, decimals, expected) => {
  const formatter = createDisplayFormatter({ decimals, numberFormat: 'dot' });
  expect(KITCHEN_NOTATION.formatEquation(new Decimal(grams), gram, cup, formatter)).toBe(expected);
});

it.each([
  ['5.333 US cup (5⅓)', Decimal.div(16, 3), cup],
  ['0.8 US cup (≈ ¾)', new Decimal('0.8'), cup],
  ['12,346 g', new Decimal('12345.5'), gram],
])('writes the list value "%s"', (expected, value, unit) => {
  const formatter = createDisplayFormatter({ decimals: 10, numberFormat: 'dot' });
  expect(KITCHEN_NOTATION.formatMeasurement(value, unit, formatter)).toBe(expected);
});
