// Usage: npm run screenshots -- [--url URL] [--sizes 360x640,390x844] [--output DIR] [ROUTE...]
import path from 'node:path';
import { parseArgs } from 'node:util';

import { launchChromium } from './preview/chromium';
import { captureContactSheet, parseSizes } from './preview/contactSheet';
import { addErrorListener, openScreen } from './preview/page';
import { ALL_ROUTES } from './preview/routes';

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    url: { type: 'string', default: 'http://localhost:8081' },
    sizes: { type: 'string', default: '360x640,390x844,844x390,1024x768' },
    output: { type: 'string', default: 'screenshots' },
  },
});

function buildFileName(route: string): string {
  return `${route.match(/\w+/g)?.join('-') ?? 'calculator'}.png`;
}

async function takeScreenshots(routes: string[]): Promise<void> {
  const sizes = parseSizes(options.sizes);
  const browser = await launchChromium();
  for (const route of routes) {
    const page = await browser.newPage({ viewport: sizes[0] });
    addErrorListener(page, (message) => console.error(`${route}: ${message}`));
    await openScreen(page, new URL(route, options.url).href);

    const outputPath = path.resolve(options.output, buildFileName(route));
    await captureContactSheet(browser, page, { sizes, outputPath });
    console.log(outputPath);
    await page.close();
  }
  await browser.close();
}

takeScreenshots(positionals.length > 0 ? positionals : ALL_ROUTES);
