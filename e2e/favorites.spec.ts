import { expect, test } from '@playwright/test';

import { openScreen } from '@/scripts/preview/page';
import { serializeFavorites } from '@/tests/serializeFavorites';

const PRESS_DELAY_MS = 300;

test('dragging a favorite by its handle reorders the list', async ({ page }) => {
  await page.addInitScript(
    (item) => localStorage.setItem('persist:favorites', item),
    serializeFavorites(['bmi', 'tip', 'ohms-law']),
  );
  await openScreen(page, '/favorites');
  const target = await page.getByLabel('Drag to reorder Tip').boundingBox();

  await page.getByLabel('Drag to reorder BMI').hover();
  await page.mouse.down();
  await page.waitForTimeout(PRESS_DELAY_MS);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 30 });
  await page.mouse.up();

  await expect(page.getByTestId('favorite-row')).toHaveText([/Tip/, /BMI/, /Ohm/]);
});
