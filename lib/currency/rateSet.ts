// The store imports this module at start-up, so it must import no data file.
import * as v from 'valibot';

/** A date of the calendar as "2026-09-29", in which text order is time order. */
const calendarDateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.check((text) => new Date(text).toJSON() === `${text}T00:00:00.000Z`),
);

export const rateSchema = v.pipe(v.number(), v.finite(), v.gtValue(0));

export const rateSetSchema = v.object({
  base: v.literal('USD'),
  capturedAt: calendarDateSchema,
  origin: v.picklist(['bundled', 'downloaded']),
  /** Units of each currency for one unit of `base`, by upper-case code. */
  rates: v.record(v.string(), rateSchema),
});

export type RateSet = v.InferOutput<typeof rateSetSchema>;

/** Returns `candidate` when both sets have the same capture date. */
export function getNewerRateSet(current: RateSet, candidate: RateSet): RateSet {
  return candidate.capturedAt >= current.capturedAt ? candidate : current;
}
