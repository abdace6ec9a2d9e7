import { expect, test, type Locator } from '@playwright/test';

import { openScreen } from '@/scripts/preview/page';
import { createHistoryEntry } from '@/tests/createHistoryEntry';
import { serializeSlice } from '@/tests/serializeSlice';

const SWIPE_START_X = 320;
const SWIPE_STEP = 10;
const SWIPE_STEP_DELAY_MS = 30;

const entries = [
  createHistoryEntry({ id: 'product', expression: '6×7', result: '42' }),
  createHistoryEntry({ id: 'sum', expression: '2+3', result: '5' }),
];

/** Playwright's touchscreen can only tap, so the touches go through the DevTools protocol. */
async function swipeLeft(row: Locator, distance: number): Promise<void> {
  const page = row.page();
  const session = await page.context().newCDPSession(page);
  const y = await row.evaluate((element) => element.getBoundingClientRect().top + 20);

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: SWIPE_START_X, y }],
  });
  for (let offset = SWIPE_STEP; offset <= distance; offset += SWIPE_STEP) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x: SWIPE_START_X - offset, y }],
    });
    await page.waitForTimeout(SWIPE_STEP_DELAY_MS);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.use({ hasTouch: true });

test.beforeEach(async ({ page }) => {
  await page.addInitScript(
    (item) => localStorage.setItem('persist:history', item),
    serializeSlice({ entries }),
  );
  await openScreen(page, '/history');
});

test('a swipe to the left deletes only that entry', async ({ page }) => {
  await swipeLeft(page.getByRole('button', { name: '6×7' }), 200);

  await expect(page.getByRole('button', { name: 'equals' })).toHaveText([/2\+3/]);
});

test('Undo restores a swiped entry', async ({ page }) => {
  const row = page.getByRole('button', { name: '6×7' });
  await swipeLeft(row, 200);

  await page.getByRole('button', { name: 'Undo' }).tap();

  await expect(row).toBeInViewport({ ratio: 1 });
});

test('a short swipe keeps the entry', async ({ page }) => {
  const row = page.getByRole('button', { name: '6×7' });

  await swipeLeft(row, 50);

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
  await swipeLeft(row, 50);

  await row.tap();

  await expect(page.getByTestId('calculator-expression')).toHaveText('6×7');
});
