import type { RateSet } from '@/lib/currency/rateSet';
import { createMemoryStorage } from '@/tests/createMemoryStorage';
import { loadStore } from '@/tests/loadStore';
import { serializeSlice } from '@/tests/serializeSlice';

import { saveDownloadedRateSet, selectDownloadedRateSet } from './ratesSlice';

const STORED_SET: RateSet = {
  base: 'USD',
  capturedAt: '2026-10-15',
  origin: 'downloaded',
  rates: { EUR: 0.8 },
};

it.each([
  ['2026-10-16', 0.9],
  ['2026-10-15', 0.9],
  ['2026-10-14', 0.8],
])(
  'after a set of %s is saved over one of 2026-10-15, the rate is %d',
  async (capturedAt, expected) => {
    const { store } = await loadStore();
    store.dispatch(saveDownloadedRateSet(STORED_SET));

    store.dispatch(saveDownloadedRateSet({ ...STORED_SET, capturedAt, rates: { EUR: 0.9 } }));

    expect(selectDownloadedRateSet(store.getState())?.rates.EUR).toBe(expected);
  },
);

it.each([{ rates: { EUR: 0 } }, { capturedAt: '2026-02-30' }])(
  'discards a stored set with %j',
  async (overrides) => {
    const item = serializeSlice({ downloadedSet: { ...STORED_SET, ...overrides } });

    const { store } = await loadStore({ storage: createMemoryStorage({ 'persist:rates': item }) });

    expect(selectDownloadedRateSet(store.getState())).toBeNull();
  },
);
