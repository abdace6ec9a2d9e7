import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '@/context/ServicesContext';
import { formatCaptureDate } from '@/lib/currency/captureDate';
import { validateLatestRates } from '@/lib/currency/validateLatestRates';
import { useAppDispatch } from '@/store/hooks';
import { showMessage } from '@/store/messageSlice';
import { saveDownloadedRateSet } from '@/store/ratesSlice';

import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { getDeviceDateOrder } from './date/deviceDateFormat';

/** Makes the app's only network request. `capturedAt` is the date of the rates in use. */
export function RefreshRatesButton({ capturedAt }: { capturedAt: string }) {
  const { ratesSource } = useServices();
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');
  const isPending = status === 'pending';
  const failureMessage = `Couldn't update rates; using rates from ${formatCaptureDate(capturedAt, getDeviceDateOrder())}`;

  async function refreshRates() {
    setStatus('pending');
    try {
      const rateSet = validateLatestRates(await ratesSource.fetchLatest(), {
        origin: 'downloaded',
        minCapturedAt: capturedAt,
        now: new Date(),
      });
      dispatch(saveDownloadedRateSet(rateSet));
      dispatch(showMessage({ text: 'Rates updated' }));
      setStatus('idle');
    } catch {
      AccessibilityInfo.announceForAccessibility(failureMessage);
      setStatus('failed');
    }
  }

  return (
    <>
      {/* Below the button, the message could be outside the viewport. */}
      {status === 'failed' && (
        <AppText role="alert" color="error">
          {failureMessage}
        </AppText>
      )}
      <AppButton
        icon="cloud-download-outline"
        label={isPending ? 'Refreshing…' : 'Refresh rates'}
        loading={isPending}
        disabled={isPending}
        onPress={refreshRates}
      />
    </>
  );
}
