import { useDeviceClock } from '@/hooks/useDeviceClock';
import { isCaptureDateStale, MAX_FRESH_AGE_DAYS } from '@/lib/currency/captureDate';

import { Notice } from './Notice';

export function StaleRatesNotice({ capturedAt }: { capturedAt: string }) {
  const { today } = useDeviceClock();
  if (!isCaptureDateStale(capturedAt, today)) return null;
  return (
    <Notice
      text={`These rates are more than ${MAX_FRESH_AGE_DAYS} days old. Refresh them when online.`}
    />
  );
}
