import * as v from 'valibot';

import { createField, type ControlProps, type Field } from '@/components/form/field';
import { FieldFrame } from '@/components/form/FieldFrame';
import { PUNCTUATION_KEYBOARD } from '@/components/form/punctuationKeyboard';
import { TextBox } from '@/components/form/TextBox';
import { useNumberFormatter } from '@/hooks/useNumberFormatter';
import { parseCoordinate, type CoordinateAxis } from '@/lib/astronomy/parseCoordinate';
import { convertSeparators } from '@/lib/number/numberFormat';

const MAX_COORDINATE_TEXT_LENGTH = 60;

function CoordinateControl({ label, input, error, onChange }: ControlProps<string>) {
  const { numberFormat } = useNumberFormatter();
  return (
    <FieldFrame label={label} error={error}>
      <TextBox
        label={label}
        value={convertSeparators(input, numberFormat)}
        onChangeText={(text) => onChange(convertSeparators(text, numberFormat))}
        characterLimit={MAX_COORDINATE_TEXT_LENGTH}
        keyboardType={PUNCTUATION_KEYBOARD}
        isInvalid={error !== undefined}
      />
    </FieldFrame>
  );
}

type CoordinateFieldOptions = { label: string; axis: CoordinateAxis; initialValue: string };

/** Degrees to the north or east, typed as a decimal or with minutes and seconds. */
export function createCoordinateField({
  label,
  axis,
  initialValue,
}: CoordinateFieldOptions): Field<number> {
  return createField({
    label,
    width: 'half',
    inputSchema: v.string(),
    getInitialInput: () => initialValue,
    parseInput: (text) => parseCoordinate(text, axis),
    renderControl: (props) => <CoordinateControl {...props} />,
  });
}
