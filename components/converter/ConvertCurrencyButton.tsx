import { AppButton } from '@/components/AppButton';
import { openTool } from '@/components/tool/openTool';
import { useToolInputs } from '@/hooks/useToolInputs';
import { parseCurrencyInputs } from '@/lib/currency/currencyInput';
import type { Decimal } from '@/lib/number/decimal';

const CURRENCY_TOOL_ID = 'currency';

/** Opens Currency on `amount`, with the two currencies that were last used there. */
export function ConvertCurrencyButton({ label, amount }: { label: string; amount: Decimal }) {
  const { savedInputs, saveInputs } = useToolInputs(CURRENCY_TOOL_ID);

  function openConverter() {
    const { conversion } = parseCurrencyInputs(savedInputs);
    saveInputs({ conversion: { ...conversion, amountText: amount.toFixed(2) } });
    openTool(CURRENCY_TOOL_ID);
  }

  return (
    <AppButton mode="contained-tonal" icon="cash-outline" label={label} onPress={openConverter} />
  );
}
