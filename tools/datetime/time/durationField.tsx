import * as v from 'valibot';

import { createField, type ControlProps } from '@/components/form/field';
import { FieldFrame } from '@/components/form/FieldFrame';
import { PUNCTUATION_KEYBOARD } from '@/components/form/punctuationKeyboard';
import { TextBox } from '@/components/form/TextBox';
import { IconButton } from '@/components/IconButton';
import { parseDuration, splitDurationSign } from '@/lib/datetime/time/parseDuration';

const MAX_DURATION_TEXT_LENGTH = 50;

function DurationControl({ label, input, error, onChange }: ControlProps<string>) {
  const { isNegative, unsignedText } = splitDurationSign(input);
  return (
    <FieldFrame label={label} error={error}>
      <TextBox
        label={label}
        value={input}
        onChangeText={onChange}
        characterLimit={MAX_DURATION_TEXT_LENGTH}
        keyboardType={PUNCTUATION_KEYBOARD}
        placeholder="H:MM"
        isInvalid={error !== undefined}
      >
        <IconButton
          icon={isNegative ? 'remove-circle-outline' : 'add-circle-outline'}
          label={`Change sign of ${label}`}
          onPress={() => onChange(isNegative ? unsignedText : `-${unsignedText}`)}
        />
      </TextBox>
    </FieldFrame>
  );
}

/** A signed duration in seconds. */
export const durationField = createField({
  label: 'Duration',
  inputSchema: v.string(),
  getInitialInput: () => '',
  parseInput: parseDuration,
  renderControl: (props) => <DurationControl {...props} />,
});
