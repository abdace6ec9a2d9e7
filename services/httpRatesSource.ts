import { RATES_TIMEOUT_MS, type RatesSource } from '@/lib/currency/ratesSource';

import { parseProviderResponse } from './parseProviderResponse';

/** The provider's response has about 10 kB. */
const MAX_RESPONSE_BYTES = 200_000;

/**
 * An abort signal enforces both limits: the `timeout` of axios is an idle timeout on iOS, and its
 * XMLHttpRequest adapter ignores `maxContentLength`.
 */
async function downloadText(url: string, timeoutMs: number): Promise<string> {
  const { default: axios } = await import('axios');
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const { data } = await axios.get<string>(url, {
      responseType: 'text',
      // React Native sends cookies by default.
      withCredentials: false,
      signal: controller.signal,
      onDownloadProgress: ({ loaded }) => {
        if (loaded > MAX_RESPONSE_BYTES) controller.abort();
      },
    });
    // Progress events are throttled, so a fast response can end before the abort.
    if (data.length > MAX_RESPONSE_BYTES) {
      throw new RangeError(
        `response must be at most ${MAX_RESPONSE_BYTES} bytes, received ${data.length}`,
      );
    }
    return data;
  } finally {
    clearTimeout(timer);
  }
}

export function createHttpRatesSource(url: string, timeoutMs = RATES_TIMEOUT_MS): RatesSource {
  return { fetchLatest: async () => parseProviderResponse(await downloadText(url, timeoutMs)) };
}
