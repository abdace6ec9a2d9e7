import { expect, test } from '@playwright/test';

import { openScreen } from '@/scripts/preview/page';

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
  await expect(page.getByText('Number of payments')).not.toBeInViewport();

  await expect(field).toBeFocused();
});
