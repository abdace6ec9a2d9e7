import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { getNewerRateSet, rateSetSchema, type RateSet } from '@/lib/currency/rateSet';

export const ratesSchema = v.object({
  downloadedSet: v.nullish(rateSetSchema, null),
});

export const ratesSlice = createSlice({
  name: 'rates',
  initialState: v.parse(ratesSchema, {}),
  reducers: {
    /** Keeps a newer stored set, because overlapping requests can resolve in any order. */
    saveDownloadedRateSet: ({ downloadedSet }, { payload }: PayloadAction<RateSet>) => ({
      downloadedSet: downloadedSet ? getNewerRateSet(downloadedSet, payload) : payload,
    }),
  },
  selectors: {
    selectDownloadedRateSet: (state) => state.downloadedSet,
  },
});

export const { saveDownloadedRateSet } = ratesSlice.actions;
export const { selectDownloadedRateSet } = ratesSlice.selectors;
