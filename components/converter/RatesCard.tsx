import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { getDeviceDateOrder } from '@/components/date/deviceDateFormat';
import { RefreshRatesButton } from '@/components/RefreshRatesButton';
import { StaleRatesNotice } from '@/components/StaleRatesNotice';
import { SPACING } from '@/constants/theme';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import { formatCaptureDate } from '@/lib/currency/captureDate';
import { hasRate } from '@/lib/currency/convertCurrency';
import { formatUnitRate } from '@/lib/currency/describeExchange';
import type { RateSet } from '@/lib/currency/rateSet';

type RatesCardProps = { fromCode: string; toCode: string; rateSet: RateSet };

export function RatesCard({ fromCode, toCode, rateSet }: RatesCardProps) {
  const formatter = useNumberFormatter();
  const { capturedAt } = rateSet;
  const hasUnitRates =
    fromCode !== toCode && hasRate(rateSet, fromCode) && hasRate(rateSet, toCode);
  return (
    <Card>
      <View style={styles.summary}>
        <AppText color="secondaryText">
          Rates from {formatCaptureDate(capturedAt, getDeviceDateOrder())}
        </AppText>
        {hasUnitRates && (
          <>
            <AppText variant="value">
              {formatUnitRate(fromCode, toCode, rateSet, formatter)}
            </AppText>
            <AppText variant="value">
              {formatUnitRate(toCode, fromCode, rateSet, formatter)}
            </AppText>
          </>
        )}
      </View>
      <StaleRatesNotice capturedAt={capturedAt} />
      <RefreshRatesButton capturedAt={capturedAt} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs },
});
