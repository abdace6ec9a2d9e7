import type { TextInputProps } from 'react-native';
import * as v from 'valibot';

import { EmptyInputError } from '@/lib/InputError';

import { createField, type Field, type FieldWidth } from '../field';
import { FieldFrame } from '../FieldFrame';
import { PresetChips } from '../PresetChips';
import { TextBox } from '../TextBox';

type TextFieldOptions = Pick<TextInputProps, 'autoCapitalize' | 'keyboardType'> & {
  label: string;
  initialValue?: string;
  characterLimit: number;
  /** The error of an empty field, such as "Enter a formula". */
  emptyMessage: string;
  presets?: readonly string[];
  width?: FieldWidth;
};

/** Trimmed text that does not depend on the number format. Parse it with `mapField`. */
export function createTextField({
  label,
  initialValue = '',
  emptyMessage,
  presets = [],
  width,
  ...inputProps
}: TextFieldOptions): Field<string> {
  const presetOptions = presets.map((preset) => ({ value: preset, label: preset }));
  return createField({
    label,
    width,
    inputSchema: v.string(),
    getInitialInput: () => initialValue,
    parseInput(text) {
      if (text.trim() === '') throw new EmptyInputError(emptyMessage);
      return text.trim();
    },
    renderControl: ({ input, error, onChange, ...props }) => (
      <FieldFrame label={props.label} error={error}>
        <TextBox
          {...inputProps}
          {...props}
          value={input}
          onChangeText={onChange}
          isInvalid={error !== undefined}
        />
        <PresetChips
          label={props.label}
          options={presetOptions}
          value={input}
          onChange={onChange}
        />
      </FieldFrame>
    ),
  });
}
