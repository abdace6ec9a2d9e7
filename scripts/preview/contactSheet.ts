import type { Browser, Page, ViewportSize } from '@playwright/test';

const COLOR_SCHEMES = ['light', 'dark'] as const;

// Layout callbacks and JavaScript animations have no completion event to wait for.
const RELAYOUT_DELAY_MS = 400;

interface Screenshot {
  caption: string;
  png: Buffer;
}

/** Parses a list such as "360x640,390x844". */
export function parseSizes(sizeList: string): ViewportSize[] {
  return sizeList.split(',').map((size) => {
    const match = /^(\d+)x(\d+)$/.exec(size);
    if (!match) throw new Error(`size must have the form WIDTHxHEIGHT, received "${size}"`);
    return { width: Number(match[1]), height: Number(match[2]) };
  });
}

async function captureVariants(page: Page, sizes: ViewportSize[]): Promise<Screenshot[]> {
  const screenshots: Screenshot[] = [];
  for (const size of sizes) {
    await page.setViewportSize(size);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(RELAYOUT_DELAY_MS);
      screenshots.push({
        caption: `${size.width}×${size.height} ${colorScheme}`,
        png: await page.screenshot({ animations: 'disabled' }),
      });
    }
  }
  return screenshots;
}

function buildSheetHtml(screenshots: Screenshot[]): string {
  const figures = screenshots.map(
    ({ caption, png }) =>
      `<figure>${caption}<img src="data:image/png;base64,${png.toString('base64')}"></figure>`,
  );
  return `
    <style>
      main {
        display: flex; flex-wrap: wrap; gap: 12px; width: max-content; max-width: 2100px;
        padding: 12px; background: #666;
      }
      figure { margin: 0; color: white; font: 14px/24px sans-serif; }
      img { display: block; }
    </style>
    <main>${figures.join('')}</main>`;
}

/** Writes one PNG with the present state of `page` in every size and color scheme, side by side. */
export async function captureContactSheet(
  browser: Browser,
  page: Page,
  { sizes, outputPath }: { sizes: ViewportSize[]; outputPath: string },
): Promise<void> {
  const screenshots = await captureVariants(page, sizes);
  const sheetPage = await browser.newPage();
  await sheetPage.setContent(buildSheetHtml(screenshots));
  await sheetPage.locator('main').screenshot({ path: outputPath });
  await sheetPage.close();
}
