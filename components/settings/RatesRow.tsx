import { getDeviceDateOrder } from '@/components/date/deviceDateFormat';
import { RefreshRatesButton } from '@/components/RefreshRatesButton';
import { StaleRatesNotice } from '@/components/StaleRatesNotice';
import { useRateSet } from '@/hooks/useRateSet';
import { formatCaptureDate } from '@/lib/currency/captureDate';

import { SettingsRow } from './SettingsRow';

export default function RatesRow() {
  const { capturedAt } = useRateSet();
  return (
    <SettingsRow
      icon="cash-outline"
      accent="teal"
      title="Exchange rates"
      description={`Rates from ${formatCaptureDate(capturedAt, getDeviceDateOrder())}`}
    >
      <StaleRatesNotice capturedAt={capturedAt} />
      <RefreshRatesButton capturedAt={capturedAt} />
    </SettingsRow>
  );
}
