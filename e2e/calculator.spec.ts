import { expect, test, type Page } from '@playwright/test';

import { openScreen } from '@/scripts/preview/page';

import { getBoundingBox } from './getBoundingBox';

const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 844, height: 390 },
];
const MIN_KEY_HEIGHT = 36;

async function pressKeys(page: Page, labels: string[]): Promise<void> {
  for (const label of labels) await page.getByLabel(label, { exact: true }).click();
}

function getExpressionField(page: Page) {
  return page.getByTestId('calculator-expression');
}

test.beforeEach(({ page }) => openScreen(page, '/'));

test('a tap on the left side of a digit puts the cursor before it', async ({ page }) => {
  await pressKeys(page, ['1', '2', 'plus', '5']);

  await getExpressionField(page)
    .getByText('2')
    .click({ position: { x: 5, y: 20 } });
  await pressKeys(page, ['0']);

  await expect(getExpressionField(page)).toHaveText('102+5');
});

test('a long expression scrolls to keep the cursor in view', async ({ page }) => {
  await pressKeys(page, [...`9${'1'.repeat(35)}`]);

  await expect(page.getByTestId('calculator-cursor')).toBeInViewport();
  await expect(getExpressionField(page).getByText('9')).not.toBeInViewport();
});

test('a long press on the empty display offers Paste', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate(() => navigator.clipboard.writeText('1200 * 3'));

  await getExpressionField(page).click({ delay: 800 });
  await page.getByRole('button', { name: 'Paste' }).click();

  await expect(getExpressionField(page)).toHaveText('1,200×3');
});

for (const viewport of VIEWPORTS) {
  test(`the scientific keypad fits ${viewport.width}×${viewport.height}`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await pressKeys(page, ['Scientific']);

    const lastKey = await getBoundingBox(page.getByLabel('equals'));
    const tabBar = await getBoundingBox(page.getByRole('tablist'));

    expect(lastKey.height).toBeGreaterThanOrEqual(MIN_KEY_HEIGHT);
    expect(lastKey.y + lastKey.height).toBeLessThanOrEqual(tabBar.y);
  });
}
