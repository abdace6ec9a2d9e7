import * as v from 'valibot';

import {
  createField,
  type ControlProps,
  type Field,
  type FieldWidth,
} from '@/components/form/field';
import { FieldFrame } from '@/components/form/FieldFrame';
import { GroupingHint } from '@/components/form/GroupingHint';
import { NumberInput } from '@/components/form/NumberInput';
import { PresetChips } from '@/components/form/PresetChips';
import { PUNCTUATION_KEYBOARD } from '@/components/form/punctuationKeyboard';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import { convertSeparators } from '@/lib/number/numberFormat';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

type NotationFieldOptions<Value> = {
  label: string;
  /** Text in the dot format, as are `presets` and the text that `parseInput` receives. */
  initialValue: string;
  presets?: readonly string[];
  width?: FieldWidth;
  parseInput: (text: string, formatter: NumberFormatter) => Value;
};

function NotationControl({
  presets,
  ...props
}: ControlProps<string> & { presets: readonly string[] }) {
  const { label, input, error, onChange } = props;
  const { numberFormat } = useNumberFormatter();
  const options = presets.map((value) => ({
    value,
    label: convertSeparators(value, numberFormat),
  }));
  return (
    <FieldFrame label={label} error={error}>
      <NumberInput
        label={label}
        value={input}
        keyboardType={PUNCTUATION_KEYBOARD}
        isInvalid={error !== undefined}
        onChangeText={onChange}
      />
      <GroupingHint text={input} onChangeText={onChange} />
      <PresetChips label={label} options={options} value={input} onChange={onChange} />
    </FieldFrame>
  );
}

/** A number whose notation matters or needs a parser of its own: "18/24", "0.1(6)" or "e". */
export function createNotationField<Value>({
  initialValue,
  presets = [],
  ...definition
}: NotationFieldOptions<Value>): Field<Value> {
  return createField({
    ...definition,
    inputSchema: v.string(),
    getInitialInput: () => initialValue,
    renderControl: (props) => <NotationControl {...props} presets={presets} />,
  });
}
