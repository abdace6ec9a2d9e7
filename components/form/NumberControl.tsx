import type { ReactNode } from 'react';
import type { KeyboardTypeOptions } from 'react-native';

import { AppText } from '@/components/AppText';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import { roundToCents } from '@/lib/finance/money';
import { parseDecimal } from '@/lib/number/parseDecimal';

import type { ControlProps } from './field';
import { FieldFrame } from './FieldFrame';
import { GroupingHint } from './GroupingHint';
import { NumberInput } from './NumberInput';
import type { NumberKind } from './numberKind';
import { PresetChips } from './PresetChips';

type NumberControlProps = ControlProps<string> & {
  kind: NumberKind;
  isSigned: boolean;
  keyboardType?: KeyboardTypeOptions;
  suffix?: string;
  presets?: readonly string[];
  /** Controls inside the right end of the box. */
  children?: ReactNode;
};

function RoundingHint({ text }: { text: string }) {
  const { formatMoney } = useNumberFormatter();
  const amount = parseDecimal(text, 'dot');
  if (!amount || roundToCents(amount).equals(amount)) return null;
  return (
    <AppText variant="caption" color="secondaryText">
      Rounded to {formatMoney(amount)}
    </AppText>
  );
}

export function NumberControl({
  label,
  input,
  error,
  onChange,
  kind,
  presets = [],
  ...inputProps
}: NumberControlProps) {
  const { localizeText } = useNumberFormatter();
  const presetOptions = presets.map((preset) => ({
    value: preset,
    label: localizeText(preset) + (kind === 'percent' ? '%' : ''),
  }));

  return (
    <FieldFrame label={label} error={error}>
      <NumberInput
        keyboardType={kind === 'integer' ? 'number-pad' : 'decimal-pad'}
        {...inputProps}
        label={label}
        value={input}
        onChangeText={onChange}
        isInvalid={error !== undefined}
      />
      {kind !== 'percent' && <GroupingHint text={input} onChangeText={onChange} />}
      {kind === 'money' && <RoundingHint text={input} />}
      <PresetChips label={label} options={presetOptions} value={input} onChange={onChange} />
    </FieldFrame>
  );
}
