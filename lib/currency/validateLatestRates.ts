import * as v from 'valibot';

import { isCurrencyCode } from './currencies';
import { rateSchema, rateSetSchema, type RateSet } from './rateSet';
import type { LatestRates } from './ratesSource';

const MIN_RATE_COUNT = 160;

type ValidationOptions = {
  origin: RateSet['origin'];
  /** The capture date of the set that is to be replaced. */
  minCapturedAt: string;
  now: Date;
};

/** Keeps the valid rates of known currencies. Throws when the set must not replace the current one. */
export function validateLatestRates(
  { base, capturedAt, rates }: LatestRates,
  { origin, minCapturedAt, now }: ValidationOptions,
): RateSet {
  const validEntries = Object.entries(rates).filter(
    ([code, rate]) => isCurrencyCode(code) && v.is(rateSchema, rate),
  );
  if (validEntries.length < MIN_RATE_COUNT) {
    throw new RangeError(
      `rates must have at least ${MIN_RATE_COUNT} valid entries, received ${validEntries.length}`,
    );
  }
  if (capturedAt < minCapturedAt) {
    throw new RangeError(`capturedAt must be ${minCapturedAt} or later, received ${capturedAt}`);
  }
  // A stored future date would make every later response count as older.
  if (new Date(capturedAt) > now) {
    throw new RangeError(`capturedAt must not be in the future, received ${capturedAt}`);
  }
  return v.parse(rateSetSchema, {
    base,
    capturedAt,
    origin,
    rates: Object.fromEntries(validEntries),
  });
}
