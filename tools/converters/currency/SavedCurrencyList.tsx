import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { PickerButton } from '@/components/PickerButton';
import { SectionHeading } from '@/components/SectionHeading';
import { SPACING } from '@/constants/theme';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import { convertCurrency, hasRate } from '@/lib/currency/convertCurrency';
import { getCurrency } from '@/lib/currency/currencies';
import type { Exchange } from '@/lib/currency/describeExchange';
import { formatAmountWithCode } from '@/lib/currency/formatCurrency';
import type { RateSet } from '@/lib/currency/rateSet';

import { CURRENCY_OPTIONS } from './currencyOptions';
import { SavedCurrencyRow } from './SavedCurrencyRow';

type SavedCurrencyListProps = {
  codes: readonly string[];
  /** Undefined while the converter has no result. */
  exchange: Exchange | undefined;
  rateSet: RateSet;
  onAdd: (code: string) => void;
  onRemove: (code: string) => void;
  onSelect: (code: string) => void;
};

/** The typed amount in each currency that the user has saved. */
export function SavedCurrencyList({
  codes,
  exchange,
  rateSet,
  onAdd,
  onRemove,
  onSelect,
}: SavedCurrencyListProps) {
  const formatter = useNumberFormatter();

  function getAmountText(code: string): string {
    if (!hasRate(rateSet, code)) return `No rate for ${code}`;
    if (!exchange) return `— ${code}`;
    const amount = convertCurrency(exchange.amount, exchange.sourceCode, code, rateSet);
    return formatAmountWithCode(amount, code, formatter);
  }

  return (
    <>
      <SectionHeading title="Your currencies" />
      <Card style={styles.card}>
        {codes.map((code) => (
          <SavedCurrencyRow
            key={code}
            name={getCurrency(code).name}
            amountText={getAmountText(code)}
            onSelect={() => onSelect(code)}
            onRemove={() => onRemove(code)}
          />
        ))}
        {codes.length === 0 && (
          <AppText color="secondaryText" style={styles.emptyText}>
            Add currencies to see the amount in all of them at once.
          </AppText>
        )}
        <PickerButton
          label="Add currency"
          options={CURRENCY_OPTIONS.filter(({ value }) => !codes.includes(value))}
          value={undefined}
          onChange={onAdd}
          style={styles.addButton}
        >
          <AppText variant="strong" color="primary">
            Add currency
          </AppText>
        </PickerButton>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  emptyText: { paddingTop: SPACING.lg, paddingHorizontal: SPACING.lg, textAlign: 'center' },
  addButton: { justifyContent: 'center' },
});
