// Renders the PNG files that app.json names: the icons from icon.svg, and the widget preview.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { launchChromium } from './preview/chromium';
import { renderWidgetPreview } from './widgetPreview/renderWidgetPreview';

const ICON_DIRECTORY = path.resolve(__dirname, '../assets/icons');

const ROUNDED_STYLE = '#background { rx: 230px }';

// Android launchers may crop everything outside a central circle of 66/108 of the width.
const FOREGROUND_STYLE =
  '#background { display: none } #mark { scale: 0.66; transform-origin: center }';

const VARIANTS = [
  { name: 'icon', size: 1024, style: '' },
  { name: 'adaptive-background', size: 432, style: '#mark { display: none }' },
  { name: 'adaptive-foreground', size: 432, style: FOREGROUND_STYLE },
  { name: 'adaptive-monochrome', size: 432, style: `${FOREGROUND_STYLE} #mark * { fill: white }` },
  { name: 'splash', size: 512, style: ROUNDED_STYLE },
  { name: 'favicon', size: 48, style: ROUNDED_STYLE },
];

async function renderIcons(): Promise<void> {
  const svg = readFileSync(path.join(ICON_DIRECTORY, 'icon.svg'), 'utf8');
  const browser = await launchChromium();
  const page = await browser.newPage();
  for (const { name, size, style } of VARIANTS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<style>body { margin: 0 } ${style}</style>${svg}`);
    await page.screenshot({ path: path.join(ICON_DIRECTORY, `${name}.png`), omitBackground: true });
  }
  await renderWidgetPreview(browser, path.join(ICON_DIRECTORY, 'widget-preview.png'));
  await browser.close();
}

renderIcons();
