import { expect, test } from '@playwright/test';

import { openScreen } from '@/scripts/preview/page';
import { createHistoryEntry } from '@/tests/createHistoryEntry';
import { serializeSlice } from '@/tests/serializeSlice';

import { dragByTouch } from './dragByTouch';

const entries = [
  createHistoryEntry({ id: 'product', expression: '6×7', result: '42' }),
  createHistoryEntry({ id: 'sum', expression: '2+3', result: '5' }),
];

test.use({ hasTouch: true });

test.beforeEach(async ({ page }) => {
  await page.addInitScript(
    (item) => localStorage.setItem('persist:history', item),
    serializeSlice({ entries }),
  );
  await openScreen(page, '/history');
});

test('a swipe to the left deletes only that entry', async ({ page }) => {
  await dragByTouch(page.getByRole('button', { name: '6×7' }), { deltaX: -200 });

  await expect(page.getByRole('button', { name: 'equals' })).toHaveText([/2\+3/]);
});

test('Undo restores a swiped entry', async ({ page }) => {
  const row = page.getByRole('button', { name: '6×7' });
  await dragByTouch(row, { deltaX: -200 });

  await page.getByRole('button', { name: 'Undo' }).tap();

  await expect(row).toBeInViewport({ ratio: 1 });
});

test('a short swipe keeps the entry', async ({ page }) => {
  const row = page.getByRole('button', { name: '6×7' });

  await dragByTouch(row, { deltaX: -50 });

  await expect(row).toBeInViewport({ ratio: 1 });
});

test('the release of a drag does not open the entry', async ({ page }) => {
  const row = page.getByRole('button', { name: '6×7' });

  await row.dragTo(row, {
    sourcePosition: { x: 300, y: 20 },
    targetPosition: { x: 100, y: 20 },
    steps: 20,
  });

  await expect(page.getByText('Calculation deleted')).toBeVisible();
  await expect(page).toHaveURL('/history');
});

test('a tap opens the entry after a short swipe', async ({ page }) => {
  const row = page.getByRole('button', { name: '6×7' });
  await dragByTouch(row, { deltaX: -50 });

  await row.tap();

  await expect(page.getByTestId('calculator-expression')).toHaveText('6×7');
});
