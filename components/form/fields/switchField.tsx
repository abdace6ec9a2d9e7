import * as v from 'valibot';

import { SwitchRow } from '@/components/SwitchRow';

import { createField, type Field } from '../field';

type SwitchFieldOptions = { label: string; description?: string; initialValue?: boolean };

export function createSwitchField({
  label,
  description,
  initialValue = false,
}: SwitchFieldOptions): Field<boolean> {
  return createField({
    label,
    inputSchema: v.boolean(),
    getInitialInput: () => initialValue,
    parseInput: (isOn) => isOn,
    renderControl: ({ input, onChange }) => (
      <SwitchRow label={label} description={description} value={input} onChange={onChange} />
    ),
  });
}
