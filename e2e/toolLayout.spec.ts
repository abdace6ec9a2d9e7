import { expect, test, type Page } from '@playwright/test';

import { openScreen } from '@/scripts/preview/page';

import { getBoundingBox } from './getBoundingBox';

async function waitForSingleColumn(page: Page): Promise<void> {
  const getResultX = async () => (await getBoundingBox(page.getByTestId('primary-result'))).x;
  await expect(async () => expect(await getResultX()).toBeLessThan(100)).toPass();
}

test.use({ viewport: { width: 844, height: 390 } });

test.beforeEach(({ page }) => openScreen(page, '/tools/loan'));

test('the result stays in view beside the last input of a wide screen', async ({ page }) => {
  await page.getByRole('button', { name: 'Reset' }).scrollIntoViewIfNeeded();

  await expect(page.getByTestId('primary-result')).toBeInViewport();
});

test('a field keeps the focus through a rotation', async ({ page }) => {
  const field = page.getByRole('textbox', { name: 'Loan amount' });
  await field.focus();

  await page.setViewportSize({ width: 390, height: 844 });
  await waitForSingleColumn(page);

  await expect(field).toBeFocused();
});
