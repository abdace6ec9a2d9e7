// Regenerates the bundled rates from the provider's usd.json: a file path, or else the configured URL.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import appJson from '@/app.json';
import { BUNDLED_RATE_SET } from '@/lib/currency/bundledRateSet';
import { validateLatestRates } from '@/lib/currency/validateLatestRates';
import { createHttpRatesSource } from '@/services/httpRatesSource';
import { parseProviderResponse } from '@/services/parseProviderResponse';

const OUTPUT_PATH = path.resolve(__dirname, '../assets/data/bundledRates.json');

async function updateRates(inputPath: string | undefined): Promise<void> {
  const latestRates = inputPath
    ? parseProviderResponse(readFileSync(inputPath, 'utf8'))
    : await createHttpRatesSource(appJson.expo.extra.ratesUrl).fetchLatest();
  const rateSet = validateLatestRates(latestRates, {
    origin: 'bundled',
    minCapturedAt: BUNDLED_RATE_SET.capturedAt,
    now: new Date(),
  });
  writeFileSync(OUTPUT_PATH, `${JSON.stringify(rateSet, null, 2)}\n`);
  console.log(`Wrote ${Object.keys(rateSet.rates).length} rates of ${rateSet.capturedAt}`);
}

void updateRates(process.argv[2]);
