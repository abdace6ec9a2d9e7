import { createCookingQuantity } from '@/lib/cooking/cookingQuantity';
import { INGREDIENTS } from '@/lib/cooking/ingredients';
import { ALL_QUANTITIES } from '@/lib/units/allQuantities';

import releasedIds from './converterIds.v1.json';

const QUANTITIES = [...ALL_QUANTITIES, createCookingQuantity(INGREDIENTS[0])];

function findMissingIds(idText, items) {
  return idText.split(' ').filter((releasedId) => !items.some(({ id }) => id === releasedId));
}

it.each(Object.entries(releasedIds.unitIds))('keeps the unit ids of %s', (quantityId, idText) => {
  const { units } = QUANTITIES.find(({ id }) => id === quantityId);
  expect(findMissingIds(idText, units)).toEqual([]);
});

it('keeps the ingredient ids', () => {
  expect(findMissingIds(releasedIds.ingredientIds, INGREDIENTS)).toEqual([]);
});
