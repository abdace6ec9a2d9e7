import * as v from 'valibot';

import type { LatestRates } from '@/lib/currency/ratesSource';

/** The format of fawazahmed0/exchange-api: {"date":"2026-09-29","usd":{"eur":0.88022588}}. */
const responseSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ date: v.string(), usd: v.record(v.string(), v.unknown()) }),
);

/** Throws when `body` is not in the provider's format. */
export function parseProviderResponse(body: string): LatestRates {
  const { date, usd } = v.parse(responseSchema, body);
  const entries = Object.entries(usd).map(([code, rate]) => [code.toUpperCase(), rate]);
  return { base: 'USD', capturedAt: date, rates: Object.fromEntries(entries) };
}
