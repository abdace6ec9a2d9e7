import { expect, test, type Page } from '@playwright/test';

import { addErrorListener, openScreen } from '@/scripts/preview/page';
import { ALL_ROUTES } from '@/scripts/preview/routes';

import { findOverflowingContent, findUnnamedControls } from './screenChecks';

async function checkScreen(page: Page, stateName: string): Promise<void> {
  expect.soft(await findOverflowingContent(page), `overflow in ${stateName}`).toEqual([]);
  expect.soft(await findUnnamedControls(page), `unnamed controls in ${stateName}`).toEqual([]);
}

// The checks of a route share one page load; soft assertions report each failure separately.
for (const route of ALL_ROUTES) {
  test(`${route} passes the screen checks at 360 dp`, async ({ page }) => {
    const errors: string[] = [];
    const requestUrls: string[] = [];
    addErrorListener(page, (message) => errors.push(message));
    page.on('request', (request) => requestUrls.push(request.url()));

    await openScreen(page, route);

    await checkScreen(page, 'the initial state');
    const modeOptions = page.getByRole('radiogroup', { name: 'Mode' }).getByRole('radio');
    for (const modeOption of (await modeOptions.all()).slice(1)) {
      await modeOption.click();
      await checkScreen(page, `mode "${await modeOption.textContent()}"`);
    }
    const appOrigin = new URL(page.url()).origin;
    const externalUrls = requestUrls.filter((url) => new URL(url).origin !== appOrigin);
    expect.soft(externalUrls, 'requests to other origins').toEqual([]);
    expect.soft(errors, 'console and page errors').toEqual([]);
  });
}
