import { BUNDLED_RATE_SET } from '@/lib/currency/bundledRateSet';
import { getNewerRateSet, type RateSet } from '@/lib/currency/rateSet';
import { useAppSelector } from '@/store/hooks';
import { selectDownloadedRateSet } from '@/store/ratesSlice';

/**
 * Returns the newer of the bundled and the downloaded set. Importing this module evaluates the
 * bundled rates, so import it only from a lazily loaded module.
 */
export function useRateSet(): RateSet {
  const downloadedSet = useAppSelector(selectDownloadedRateSet);
  return downloadedSet ? getNewerRateSet(BUNDLED_RATE_SET, downloadedSet) : BUNDLED_RATE_SET;
}
