import { StyleSheet } from 'react-native';
import * as v from 'valibot';

import { ClockSheet } from '@/components/date/ClockSheet';
import { formatTime } from '@/components/date/deviceTimeFormat';
import { IconButton } from '@/components/IconButton';
import { useSheet } from '@/hooks/useSheet';
import type { ClockTime } from '@/lib/datetime/time/clockTime';
import { countSeconds, SECONDS_PER_DAY } from '@/lib/datetime/time/duration';
import { parseClockTime } from '@/lib/datetime/time/parseClockTime';
import { catchInputError } from '@/lib/InputError';

import { createField, type ControlProps, type Field } from '../field';
import { FieldFrame } from '../FieldFrame';
import { PUNCTUATION_KEYBOARD } from '../punctuationKeyboard';
import { TextBox } from '../TextBox';

const MAX_TIME_TEXT_LENGTH = 20;
const NOON = countSeconds(12, 0);

/** Typed text or a picked ClockTime. Neither depends on the device's hour cycle. */
const timeInputSchema = v.union([
  v.string(),
  v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(SECONDS_PER_DAY)),
]);

type TimeInput = v.InferOutput<typeof timeInputSchema>;

function parseTimeInput(input: TimeInput): ClockTime {
  return typeof input === 'string' ? parseClockTime(input) : input;
}

function TimeControl({ label, input, error, placeholder, onChange }: ControlProps<TimeInput>) {
  const { isSheetOpen, openSheet, closeSheet } = useSheet();
  const { value: time = NOON } = catchInputError(() => parseTimeInput(input));
  return (
    <FieldFrame label={label} error={error}>
      <TextBox
        label={label}
        value={typeof input === 'string' ? input : formatTime(input)}
        onChangeText={onChange}
        characterLimit={MAX_TIME_TEXT_LENGTH}
        keyboardType={PUNCTUATION_KEYBOARD}
        placeholder={placeholder ?? 'HH:MM'}
        isInvalid={error !== undefined}
        style={styles.input}
      >
        <IconButton icon="time-outline" label={`Pick ${label}`} onPress={openSheet} />
      </TextBox>
      {isSheetOpen && (
        <ClockSheet title={label} initialTime={time} onChange={onChange} onClose={closeSheet} />
      )}
    </FieldFrame>
  );
}

type TimeFieldOptions = {
  label: string;
  /** A 24-hour time, such as "22:30". */
  initialValue: string;
};

/** A time of day that is typed or picked on a clock dial. */
export function createTimeField({ label, initialValue }: TimeFieldOptions): Field<ClockTime> {
  return createField<TimeInput, ClockTime>({
    label,
    width: 'half',
    inputSchema: timeInputSchema,
    getInitialInput: () => parseClockTime(initialValue),
    parseInput: parseTimeInput,
    renderControl: (props) => <TimeControl {...props} />,
  });
}

const styles = StyleSheet.create({
  // Leaves room for "10:30 PM" in half a row.
  input: { paddingRight: 0 },
});
