import type { Locator } from '@playwright/test';

export async function getBoundingBox(element: Locator) {
  const box = await element.boundingBox();
  if (!box) throw new Error(`element must be visible, received ${element}`);
  return box;
}
