import { ConverterCard, TO_AMOUNT_OFFSET } from '@/components/converter/ConverterCard';
import { RatesCard } from '@/components/converter/RatesCard';
import { MethodCard } from '@/components/results/MethodCard';
import { ResultBar } from '@/components/results/ResultBar';
import { ToolLayout } from '@/components/tool/ToolLayout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCopyText } from '@/hooks/useCopyText';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import { useRateSet } from '@/hooks/useRateSet';
import { useToolInputs } from '@/hooks/useToolInputs';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import {
  calculateExchange,
  parseCurrencyInputs,
  setTargetCurrency,
  swapCurrencies,
  type CurrencyConversion,
} from '@/lib/currency/currencyInput';
import { formatExchange, formatExchangeSteps } from '@/lib/currency/describeExchange';
import { formatAmount } from '@/lib/currency/formatCurrency';
import { catchInputError } from '@/lib/InputError';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { useAppDispatch } from '@/store/hooks';
import { showMessage } from '@/store/messageSlice';
import { saveToolValues } from '@/store/toolInputsSlice';

import { CurrencySide } from './currency/CurrencySide';
import { SavedCurrencyList } from './currency/SavedCurrencyList';

export default function CurrencyScreen({ tool }: ToolScreenProps) {
  const { savedInputs, saveInputs, resetInputs } = useToolInputs(tool.id);
  const dispatch = useAppDispatch();
  const rateSet = useRateSet();
  const formatter = useNumberFormatter();
  const copyText = useCopyText();

  const { conversion, savedCodes } = parseCurrencyInputs(savedInputs);
  const outcome = catchInputError(() => calculateExchange(conversion, rateSet));
  const { value: exchange, error } = outcome;
  const summary = error ? error.message : formatExchange(exchange, formatter);
  useAnnouncement(summary);

  function saveConversion(newConversion: CurrencyConversion) {
    saveInputs({ conversion: newConversion });
  }

  function removeSavedCode(code: string) {
    const undoAction = saveToolValues({ toolId: tool.id, values: { savedCodes } });
    saveInputs({ savedCodes: savedCodes.filter((savedCode) => savedCode !== code) });
    dispatch(showMessage({ text: `${code} removed`, undoAction }));
  }

  function buildClipboardText(clipboardFormatter: NumberFormatter): string {
    const { result, resultCode } = calculateExchange(conversion, rateSet);
    return formatAmount(result, resultCode, clipboardFormatter);
  }

  const sideProps = { conversion, outcome, onChange: saveConversion };
  return (
    <ToolLayout
      primaryValueOffset={TO_AMOUNT_OFFSET}
      resultBar={<ResultBar item={{ label: 'Result', value: summary }} />}
      inputs={
        <>
          <ConverterCard
            fromSide={<CurrencySide side="from" label="From" {...sideProps} />}
            toSide={<CurrencySide side="to" label="To" {...sideProps} />}
            equation={error ? undefined : summary}
            onSwap={() => saveConversion(swapCurrencies(conversion))}
            onCopy={() => copyText(buildClipboardText)}
            onReset={() => resetInputs(['conversion'])}
          />
          <RatesCard
            fromCode={conversion.codes.from}
            toCode={conversion.codes.to}
            rateSet={rateSet}
          />
        </>
      }
      details={
        <SavedCurrencyList
          codes={savedCodes}
          exchange={exchange}
          rateSet={rateSet}
          onAdd={(code) => saveInputs({ savedCodes: [...savedCodes, code] })}
          onRemove={removeSavedCode}
          onSelect={(code) => saveConversion(setTargetCurrency(conversion, code))}
        />
      }
      method={
        <MethodCard
          formula="Amount × target rate ÷ source rate"
          steps={exchange && formatExchangeSteps(exchange, rateSet, formatter)}
          explanation="Each rate is the value of 1 US dollar in that currency. Banks and cards add their own margin or fee."
        />
      }
    />
  );
}
