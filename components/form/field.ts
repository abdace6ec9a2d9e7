import type { ReactNode } from 'react';
import * as v from 'valibot';

import { EmptyInputError } from '@/lib/InputError';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

/** The share of a form row that a field takes. Adjacent narrow fields share a row. */
export type FieldWidth = 'full' | 'half' | 'third' | 'quarter';

export type ControlProps<Input> = {
  label: string;
  input: Input;
  error?: string;
  placeholder?: string;
  onChange: (input: Input) => void;
};

/** A form field. Its input is the JSON that the user edits, and `Value` is what that parses to. */
export type Field<Value> = {
  label: string;
  width: FieldWidth;
  /** Receives the values of the fields declared before this one. */
  isVisible: (previousValues: Record<string, unknown>) => boolean;
  /** Returns `savedInput`, or the initial input when `savedInput` is missing or invalid. */
  restoreInput: (savedInput: unknown) => unknown;
  /** Throws an InputError whose message is shown under the field. */
  parse: (savedInput: unknown, formatter: NumberFormatter) => Value;
  render: (props: ControlProps<unknown>) => ReactNode;
};

export type Fields = Record<string, Field<unknown>>;

export type FieldValues<FormFields extends Fields> = {
  [Name in keyof FormFields]: ReturnType<FormFields[Name]['parse']>;
};

type FieldDefinition<Input, Value> = {
  label: string;
  width?: FieldWidth;
  inputSchema: v.GenericSchema<unknown, Input>;
  getInitialInput: () => Input;
  /** Throws an EmptyInputError for an empty input, and an InputError for an invalid one. */
  parseInput: (input: Input, formatter: NumberFormatter) => Value;
  renderControl: (props: ControlProps<Input>) => ReactNode;
};

/** Defines a kind of field. The factories in ./fields are built on it. */
export function createField<Input, Value>(definition: FieldDefinition<Input, Value>): Field<Value> {
  const {
    label,
    width = 'full',
    inputSchema,
    getInitialInput,
    parseInput,
    renderControl,
  } = definition;

  function restoreInput(savedInput: unknown): Input {
    const result = v.safeParse(inputSchema, savedInput);
    return result.success ? result.output : getInitialInput();
  }

  return {
    label,
    width,
    isVisible: () => true,
    restoreInput,
    parse: (savedInput, formatter) => parseInput(restoreInput(savedInput), formatter),
    render: (props) => renderControl({ ...props, input: restoreInput(props.input) }),
  };
}

/** Passes the value of `field` through `convert`, whose InputError shows under the field. */
export function mapField<Value, Result>(
  field: Field<Value>,
  convert: (value: Value, formatter: NumberFormatter) => Result,
): Field<Result> {
  return {
    ...field,
    parse: (savedInput, formatter) => convert(field.parse(savedInput, formatter), formatter),
  };
}

/** Lets `field` stay empty, in which case its value is null. */
export function makeOptional<Value>(field: Field<Value>): Field<Value | null> {
  return {
    ...field,
    render: (props) => field.render({ ...props, placeholder: 'Optional' }),
    parse(savedInput, formatter) {
      try {
        return field.parse(savedInput, formatter);
      } catch (error) {
        if (error instanceof EmptyInputError) return null;
        throw error;
      }
    },
  };
}

/**
 * Shows `field` only while the earlier field `fieldName` has one of `values`.
 * The value of a hidden field is null.
 */
export function showWhen<Value>(
  fieldName: string,
  values: readonly unknown[],
  field: Field<Value>,
): Field<Value | null> {
  return { ...field, isVisible: (previousValues) => values.includes(previousValues[fieldName]) };
}
