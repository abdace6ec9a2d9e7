import { expect, type Page } from '@playwright/test';

// The dev server compiles the app, and each tool, on its first request.
const LOAD_TIMEOUT_MS = 120_000;

/** Calls `listener` with the text of each console error and uncaught exception of `page`. */
export function addErrorListener(page: Page, listener: (message: string) => void): void {
  page.on('pageerror', (error) => listener(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') listener(`${message.text()} (${message.location().url})`);
  });
}

/** Loads `url` and waits until its screen, a lazily loaded tool and the fonts are ready. */
export async function openScreen(page: Page, url: string): Promise<void> {
  // Sockets are never connected to Metro, so that a hot reload cannot reset the page.
  await page.routeWebSocket(/./, () => {});

  const [bundleResponse] = await Promise.all([
    page.waitForResponse(/\.(bundle|js)\b/, { timeout: LOAD_TIMEOUT_MS }),
    page.goto(url, { timeout: LOAD_TIMEOUT_MS }),
  ]);
  expect(bundleResponse.status(), 'HTTP status of the bundle').toBeLessThan(400);

  const visibleContent = page.getByTestId('screen-content').filter({ visible: true });
  await visibleContent.first().waitFor({ timeout: LOAD_TIMEOUT_MS });
  await expect(page.getByTestId('tool-loading')).toHaveCount(0, { timeout: LOAD_TIMEOUT_MS });
  await page.waitForFunction(() => document.fonts.status === 'loaded');
}
