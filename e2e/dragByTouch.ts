import type { Locator } from '@playwright/test';

import { getBoundingBox } from './getBoundingBox';

const STEP_COUNT = 20;
const STEP_DELAY_MS = 30;
const PRESS_DELAY_MS = 150;

/** Playwright's touchscreen can only tap, so the touches go through the DevTools protocol. */
export async function dragByTouch(element: Locator, { deltaX = 0, deltaY = 0 }): Promise<void> {
  const page = element.page();
  const session = await page.context().newCDPSession(page);
  const box = await getBoundingBox(element);
  const getTouchPoints = (progress: number) => [
    {
      x: box.x + box.width * 0.75 + deltaX * progress,
      y: box.y + box.height / 2 + deltaY * progress,
    },
  ];

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  await page.waitForTimeout(PRESS_DELAY_MS);
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(step / STEP_COUNT),
    });
    await page.waitForTimeout(STEP_DELAY_MS);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
