import * as v from 'valibot';

import { CalendarSheet } from '@/components/date/CalendarSheet';
import { getDeviceDateOrder } from '@/components/date/deviceDateFormat';
import { IconButton } from '@/components/IconButton';
import { useSheet } from '@/hooks/useSheet';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import {
  DATE_ORDERS,
  formatNumericDate,
  NUMERIC_DATE_PATTERNS,
  type CalendarDate,
} from '@/lib/datetime/calendarDate';
import { parseCalendarDate } from '@/lib/datetime/parseCalendarDate';
import { catchInputError } from '@/lib/InputError';

import { createField, type ControlProps, type Field } from '../field';
import { FieldFrame } from '../FieldFrame';
import { PUNCTUATION_KEYBOARD } from '../punctuationKeyboard';
import { TextBox } from '../TextBox';

const MAX_DATE_TEXT_LENGTH = 40;

/** The order is stored with the text, so a change of the device's region does not change the date. */
const dateInputSchema = v.object({ text: v.string(), dateOrder: v.picklist(DATE_ORDERS) });

type DateInput = v.InferOutput<typeof dateInputSchema>;

function createDateInput(date: CalendarDate | undefined): DateInput {
  const dateOrder = getDeviceDateOrder();
  return { text: date ? formatNumericDate(date, dateOrder) : '', dateOrder };
}

function parseDateInput({ text, dateOrder }: DateInput): CalendarDate {
  return parseCalendarDate(text, dateOrder);
}

function DateControl({ label, input, error, placeholder, onChange }: ControlProps<DateInput>) {
  const { isSheetOpen, openSheet, closeSheet } = useSheet();
  const dateOrder = getDeviceDateOrder();
  const pattern = NUMERIC_DATE_PATTERNS[dateOrder].toUpperCase();
  const patternSuffix = useWindowLayout().hasLargeFont ? '' : `, ${pattern}`;
  const { value: date } = catchInputError(() => parseDateInput(input));

  return (
    <FieldFrame label={label} error={error}>
      <TextBox
        label={label}
        value={
          date && input.dateOrder !== dateOrder ? formatNumericDate(date, dateOrder) : input.text
        }
        onChangeText={(text) => onChange({ text, dateOrder })}
        characterLimit={MAX_DATE_TEXT_LENGTH}
        keyboardType={PUNCTUATION_KEYBOARD}
        placeholder={placeholder === undefined ? pattern : placeholder + patternSuffix}
        isInvalid={error !== undefined}
      >
        <IconButton icon="calendar-outline" label={`Pick ${label}`} onPress={openSheet} />
      </TextBox>
      {isSheetOpen && (
        <CalendarSheet
          title={label}
          date={date}
          onChange={(newDate) => onChange(createDateInput(newDate))}
          onClose={closeSheet}
        />
      )}
    </FieldFrame>
  );
}

type DateFieldOptions = { label: string; getInitialDate?: () => CalendarDate };

/** A date that is typed in the device's order or picked from a calendar. */
export function createDateField({ label, getInitialDate }: DateFieldOptions): Field<CalendarDate> {
  return createField({
    label,
    inputSchema: dateInputSchema,
    getInitialInput: () => createDateInput(getInitialDate?.()),
    parseInput: parseDateInput,
    renderControl: (props) => <DateControl {...props} />,
  });
}
