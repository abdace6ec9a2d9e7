import { ConverterSide } from '@/components/converter/ConverterSide';
import { changeSideCurrency, type CurrencyConversion } from '@/lib/currency/currencyInput';
import type { Exchange } from '@/lib/currency/describeExchange';
import { formatAmount } from '@/lib/currency/formatCurrency';
import type { Outcome } from '@/lib/InputError';
import { createClipboardFormatter } from '@/lib/number/numberFormatter';
import type { Side } from '@/lib/units/conversionInput';
import { useAppSelector } from '@/store/hooks';
import { selectDisplayOptions } from '@/store/settingsSlice';

import { CURRENCY_OPTIONS } from './currencyOptions';

type CurrencySideProps = {
  side: Side;
  label: string;
  conversion: CurrencyConversion;
  outcome: Outcome<Exchange>;
  onChange: (conversion: CurrencyConversion) => void;
};

export function CurrencySide({ side, label, conversion, outcome, onChange }: CurrencySideProps) {
  const { decimals } = useAppSelector(selectDisplayOptions);
  const { value: exchange, error } = outcome;
  const code = conversion.codes[side];
  const isSource = side === conversion.sourceSide;
  const dotFormatter = createClipboardFormatter({ decimals, numberFormat: 'dot' });
  const resultText = exchange
    ? formatAmount(exchange.result, exchange.resultCode, dotFormatter)
    : '';
  // The error of a missing rate names its currency. Any other error is about the typed amount.
  const showsError = error?.fieldName === undefined ? isSource : error.fieldName === code;

  return (
    <ConverterSide
      label={label}
      picker={{
        label: `${label} currency`,
        options: CURRENCY_OPTIONS,
        value: code,
        onChange: (newCode) => onChange(changeSideCurrency(conversion, side, newCode)),
      }}
      symbols={[code]}
      texts={[isSource ? conversion.amountText : resultText]}
      isResult={!isSource}
      error={showsError ? error?.message : undefined}
      onChangeTexts={([amountText]) => onChange({ ...conversion, sourceSide: side, amountText })}
    />
  );
}
