import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Browser } from '@playwright/test';
import { buildSync } from 'esbuild';

import { FONTS } from '@/constants/theme';

/** About 4 × 3 cells of a phone's home screen, in dp. */
const PREVIEW_SIZE = { width: 276, height: 336 };

const FONT_PATH = require.resolve(
  `@expo-google-fonts/space-grotesk/600SemiBold/${FONTS.semiBold}.ttf`,
);

function bundlePreviewPage(): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, 'previewPage.tsx')],
    bundle: true,
    write: false,
    jsx: 'automatic',
    alias: { 'react-native': 'react-native-web' },
    // The library's ES module build imports a name that react-native-web does not export.
    mainFields: ['main'],
    define: { global: 'window' },
  });
  return outputFiles[0].text;
}

/** Renders the image for Android's widget picker from the widget's own components. */
export async function renderWidgetPreview(browser: Browser, outputPath: string): Promise<void> {
  const fontUrl = `data:font/ttf;base64,${readFileSync(FONT_PATH, 'base64')}`;
  const page = await browser.newPage({ viewport: PREVIEW_SIZE, deviceScaleFactor: 2 });
  await page.setContent(`<!doctype html><style>
    @font-face { font-family: ${FONTS.semiBold}; src: url(${fontUrl}) }
    body { margin: 0; height: 100vh }
  </style>`);
  await page.evaluate(bundlePreviewPage());
  await page.screenshot({ path: outputPath, omitBackground: true });
}
