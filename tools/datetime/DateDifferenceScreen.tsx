import { addDays } from 'date-fns/addDays';

import type { FieldValues } from '@/components/form/field';
import { createDateField } from '@/components/form/fields/dateField';
import { createSwitchField } from '@/components/form/fields/switchField';
import { ToolForm } from '@/components/form/ToolForm';
import type { ToolResult } from '@/components/results/toolResult';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { createCalendarDate, getLocalCalendarDate } from '@/lib/datetime/calendarDate';
import { calculateDateDifference } from '@/lib/datetime/dateDifference';
import { orderDates } from '@/lib/datetime/dateRange';
import { formatPeriod } from '@/lib/datetime/period';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { buildTotalItems } from './calendar/buildTotalItems';
import { formatDateRange, SWAPPED_DATES_NOTE } from './calendar/dateRangeText';

const fields = {
  startDate: createDateField({ label: 'Start date', getInitialDate: getLocalCalendarDate }),
  endDate: createDateField({
    label: 'End date',
    getInitialDate: () => createCalendarDate(getLocalCalendarDate().getFullYear() + 1, 1, 1),
  }),
  includesEndDate: createSwitchField({ label: 'Include end date', description: 'Adds one day' }),
};

function buildDateDifferenceResult(
  { startDate, endDate, includesEndDate }: FieldValues<typeof fields>,
  formatter: NumberFormatter,
): ToolResult {
  const range = orderDates(startDate, endDate);
  const difference = calculateDateDifference({
    startDate: range.startDate,
    endDate: includesEndDate ? addDays(range.endDate, 1) : range.endDate,
  });
  const totals = buildTotalItems(difference, formatter);

  return {
    primary: { label: 'Difference', value: formatPeriod(difference, formatter) },
    caption: formatDateRange(range),
    tiles: [totals.days, totals.weeks],
    notes: range.isSwapped ? [SWAPPED_DATES_NOTE] : [],
    details: [totals.months, totals.hours, totals.minutes],
    formula: 'Difference = whole years + whole months + remaining days',
    explanation:
      'Whole months are counted from the start date. In a month that lacks that day, its last day counts, so 31 January to the end of February is one month. Every day counts as 24 hours.',
  };
}

export default function DateDifferenceScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} fields={fields} buildResult={buildDateDifferenceResult} />;
}
