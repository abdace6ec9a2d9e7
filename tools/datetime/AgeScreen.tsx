import { formatDate } from '@/components/date/deviceDateFormat';
import type { FieldValues } from '@/components/form/field';
import { createDateField } from '@/components/form/fields/dateField';
import { ToolForm } from '@/components/form/ToolForm';
import type { ToolResult } from '@/components/results/toolResult';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { calculateAge } from '@/lib/datetime/age';
import {
  createCalendarDate,
  formatWeekday,
  getLocalCalendarDate,
} from '@/lib/datetime/calendarDate';
import { orderDates } from '@/lib/datetime/dateRange';
import { formatPeriod } from '@/lib/datetime/period';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { buildTotalItems } from './calendar/buildTotalItems';

const fields = {
  birthDate: createDateField({
    label: 'Date of birth',
    getInitialDate: () => createCalendarDate(1990, 5, 17),
  }),
  referenceDate: createDateField({ label: 'Age on', getInitialDate: getLocalCalendarDate }),
};

function buildAgeResult(
  { birthDate, referenceDate }: FieldValues<typeof fields>,
  formatter: NumberFormatter,
): ToolResult {
  const range = orderDates(birthDate, referenceDate);
  const age = calculateAge(range);
  const countdownText = formatPeriod({ days: age.daysUntilNextBirthday }, formatter);

  return {
    primary: { label: 'Age', value: formatPeriod(age, formatter) },
    caption: age.isBirthday
      ? 'Happy birthday!'
      : `Turns ${formatter.formatInteger(age.years + 1)} in ${countdownText}`,
    tiles: [
      { label: 'Next birthday', value: formatDate(age.nextBirthday) },
      { label: 'Falls on', value: formatWeekday(age.nextBirthday) },
    ],
    notes: range.isSwapped
      ? ['The date of birth is after the other date, so the two were swapped.']
      : [],
    details: [
      { label: 'Born on', value: formatWeekday(range.startDate) },
      ...Object.values(buildTotalItems(age, formatter)),
    ],
    formula: 'Age = whole years + whole months + remaining days',
    explanation:
      'Whole months are counted from the date of birth. In a month that lacks that day, its last day counts, so a birthday on 29 February falls on 28 February outside leap years. Every day counts as 24 hours.',
  };
}

export default function AgeScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} fields={fields} buildResult={buildAgeResult} />;
}
