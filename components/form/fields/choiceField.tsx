import * as v from 'valibot';

import type { Option } from '@/components/option';
import { SegmentedControl } from '@/components/SegmentedControl';

import { createField, type Field, type FieldWidth } from '../field';
import { FieldFrame } from '../FieldFrame';
import { PresetChips } from '../PresetChips';
import { SelectBox } from '../SelectBox';

const CONTROLS = { segments: SegmentedControl, chips: PresetChips, picker: SelectBox };

type ChoiceFieldOptions<Value extends string> = {
  label: string;
  options: readonly Option<Value>[];
  /** The first option by default. */
  initialValue?: NoInfer<Value>;
  /** Segments suit up to four short options, chips a few more, and a picker any number. */
  control?: keyof typeof CONTROLS;
  width?: FieldWidth;
};

export function createChoiceField<const Value extends string>({
  label,
  options,
  initialValue = options[0].value,
  control = 'segments',
  width,
}: ChoiceFieldOptions<Value>): Field<Value> {
  const Control = CONTROLS[control];
  return createField<Value, Value>({
    label,
    width,
    inputSchema: v.picklist(options.map(({ value }) => value)),
    getInitialInput: () => initialValue,
    parseInput: (value) => value,
    renderControl: (props) => (
      <FieldFrame label={props.label} error={props.error}>
        <Control
          label={props.label}
          options={options}
          value={props.input}
          onChange={props.onChange}
        />
      </FieldFrame>
    ),
  });
}
