import { expect, test } from '@playwright/test';

import { openScreen } from '@/scripts/preview/page';
import { serializeFavorites } from '@/tests/serializeFavorites';

import { dragByTouch } from './dragByTouch';

test.use({ hasTouch: true });

test('dragging a favorite by its handle reorders the list', async ({ page }) => {
  await page.addInitScript(
    (item) => localStorage.setItem('persist:favorites', item),
    serializeFavorites(['bmi', 'tip', 'ohms-law']),
  );
  await openScreen(page, '/favorites');

  await dragByTouch(page.getByLabel('Drag to reorder BMI'), { deltaY: 80 });

  await expect(page.getByTestId('favorite-row')).toHaveText([/Tip/, /BMI/, /Ohm/]);
});
