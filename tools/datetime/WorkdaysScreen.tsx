import { addMonths } from 'date-fns/addMonths';

import { mapField, type FieldValues } from '@/components/form/field';
import { createDateField } from '@/components/form/fields/dateField';
import { createRowsField } from '@/components/form/fields/rowsField';
import { ToolForm } from '@/components/form/ToolForm';
import type { ToolResult } from '@/components/results/toolResult';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { getLocalCalendarDate } from '@/lib/datetime/calendarDate';
import { orderDates } from '@/lib/datetime/dateRange';
import { countWorkdays } from '@/lib/datetime/workdays';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { formatDateRange, SWAPPED_DATES_NOTE } from './calendar/dateRangeText';

const IGNORED_DATES_NOTE =
  'An excluded date changes nothing if it is on a weekend, outside the range or already listed.';

const fields = {
  startDate: createDateField({ label: 'Start date', getInitialDate: getLocalCalendarDate }),
  endDate: createDateField({
    label: 'End date',
    getInitialDate: () => addMonths(getLocalCalendarDate(), 1),
  }),
  excludedDates: mapField(
    createRowsField({
      rowName: 'excluded date',
      fields: { date: createDateField({ label: 'Excluded date' }) },
      initialRows: [],
      minRowCount: 0,
      maxRowCount: 50,
    }),
    (rows) => rows.map(({ date }) => date),
  ),
};

function buildWorkdaysResult(
  { startDate, endDate, excludedDates }: FieldValues<typeof fields>,
  { formatInteger }: NumberFormatter,
): ToolResult {
  const range = orderDates(startDate, endDate);
  const { dayCount, workdayCount, weekendDayCount, excludedDayCount } = countWorkdays(
    range,
    excludedDates,
  );
  const hasIgnoredDates = excludedDayCount < excludedDates.length;

  return {
    primary: { label: 'Workdays', value: formatInteger(workdayCount) },
    caption: formatDateRange(range),
    tiles: [
      { label: 'All days', value: formatInteger(dayCount) },
      { label: 'Weekend', value: formatInteger(weekendDayCount) },
      {
        label: 'Excluded',
        value: formatInteger(excludedDayCount),
        unit: hasIgnoredDates ? `of ${formatInteger(excludedDates.length)}` : undefined,
      },
    ],
    notes: [
      ...(range.isSwapped ? [SWAPPED_DATES_NOTE] : []),
      ...(hasIgnoredDates ? [IGNORED_DATES_NOTE] : []),
    ],
    formula: 'Workdays = all days − weekend days − excluded dates',
    explanation:
      'Both the start date and the end date count. The weekend is Saturday and Sunday. To leave out public holidays or days off, add them as excluded dates.',
  };
}

export default function WorkdaysScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} fields={fields} buildResult={buildWorkdaysResult} />;
}
