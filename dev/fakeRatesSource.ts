import { RATES_TIMEOUT_MS, type LatestRates, type RatesSource } from '@/lib/currency/ratesSource';
import { Decimal } from '@/lib/number/decimal';

const RESPONSE_KINDS = ['complete', 'incomplete', 'timeout', 'error'] as const;
const LATENCY_MS = 600;
const INCOMPLETE_RATE_COUNT = 20;

/** Makes the canned rates differ visibly from the bundled ones. */
const CANNED_RATE_FACTOR = 1.1;

type ResponseKind = (typeof RESPONSE_KINDS)[number];

/** Returns today's canned set, limited to its first `rateCount` rates. */
async function createCannedRates(rateCount?: number): Promise<LatestRates> {
  const { BUNDLED_RATE_SET } = await import('@/lib/currency/bundledRateSet');
  const { base, rates } = BUNDLED_RATE_SET;
  const entries = Object.entries(rates)
    .slice(0, rateCount)
    .map(([code, rate]) => [
      code,
      code === base ? rate : Decimal.mul(rate, CANNED_RATE_FACTOR).toNumber(),
    ]);
  const [capturedAt] = new Date().toISOString().split('T');
  return { base, capturedAt, rates: Object.fromEntries(entries) };
}

async function simulateResponse(kind: ResponseKind): Promise<LatestRates> {
  const delayMs = kind === 'timeout' ? RATES_TIMEOUT_MS : LATENCY_MS;
  await new Promise((resolve) => setTimeout(resolve, delayMs));
  switch (kind) {
    case 'complete':
      return createCannedRates();
    case 'incomplete':
      return createCannedRates(INCOMPLETE_RATE_COUNT);
    case 'timeout':
      throw new Error(`Simulated timeout after ${RATES_TIMEOUT_MS} ms`);
    case 'error':
      throw new Error('Simulated network error');
  }
}

/** Answers each request with the next of `responseKinds`, and starts again after the last. */
export function createFakeRatesSource(
  responseKinds: readonly ResponseKind[] = RESPONSE_KINDS,
): RatesSource {
  let requestCount = 0;
  return {
    fetchLatest() {
      const kind = responseKinds[requestCount % responseKinds.length];
      requestCount += 1;
      return simulateResponse(kind);
    },
  };
}
