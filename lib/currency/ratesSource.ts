import type { RateSet } from './rateSet';

export const RATES_TIMEOUT_MS = 10_000;

/** Rates as a source delivers them. `validateLatestRates` turns them into a RateSet. */
export type LatestRates = Pick<RateSet, 'base' | 'capturedAt'> & { rates: Record<string, unknown> };

export type RatesSource = {
  /** Rejects when the source is unreachable, times out or sends an unreadable response. */
  fetchLatest: () => Promise<LatestRates>;
};
