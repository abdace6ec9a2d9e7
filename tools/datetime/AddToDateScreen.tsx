import { getDayOfYear } from 'date-fns/getDayOfYear';
import { getISOWeek } from 'date-fns/getISOWeek';

import { formatDate } from '@/components/date/deviceDateFormat';
import { makeOptional, mapField, type Field, type FieldValues } from '@/components/form/field';
import { createChoiceField } from '@/components/form/fields/choiceField';
import { createDateField } from '@/components/form/fields/dateField';
import { createIntegerField } from '@/components/form/fields/numberFields';
import { ToolForm } from '@/components/form/ToolForm';
import { createMode } from '@/components/form/toolMode';
import type { ToolResult } from '@/components/results/toolResult';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import {
  formatWeekday,
  getLocalCalendarDate,
  type CalendarDate,
} from '@/lib/datetime/calendarDate';
import { calculateDateDifference } from '@/lib/datetime/dateDifference';
import { orderDates } from '@/lib/datetime/dateRange';
import { formatPeriod } from '@/lib/datetime/period';
import { shiftByPeriod, shiftByWorkdays } from '@/lib/datetime/shiftDate';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

const MAX_DAY_COUNT = 1_000_000;

const sharedFields = {
  startDate: createDateField({ label: 'Start date', getInitialDate: getLocalCalendarDate }),
  operation: createChoiceField({
    label: 'Operation',
    options: [
      { value: 'add', label: 'Add' },
      { value: 'subtract', label: 'Subtract' },
    ],
  }),
};

/** An empty field counts as 0. */
function createCountField(label: string, max: number, initialValue?: string): Field<number> {
  const field = createIntegerField({ label, initialValue, min: 0, max, width: 'half' });
  return mapField(makeOptional(field), (count) => count ?? 0);
}

function describeResultDate(
  resultDate: CalendarDate,
  amountText: string,
  { startDate, operation }: FieldValues<typeof sharedFields>,
  { formatInteger }: NumberFormatter,
): Omit<ToolResult, 'formula'> {
  const { totalDays } = calculateDateDifference(orderDates(startDate, resultDate));
  return {
    primary: { label: 'Date', value: formatDate(resultDate) },
    caption: `${amountText} ${operation === 'add' ? 'after' : 'before'} ${formatDate(startDate)}`,
    tiles: [
      { label: 'Falls on', value: formatWeekday(resultDate) },
      { label: 'Calendar days', value: formatInteger(totalDays) },
    ],
    details: [
      { label: 'Day of the year', value: formatInteger(getDayOfYear(resultDate)) },
      { label: 'Week number (ISO)', value: formatInteger(getISOWeek(resultDate)) },
    ],
  };
}

const periodMode = createMode({
  id: 'period',
  label: 'Calendar',
  fields: {
    ...sharedFields,
    years: createCountField('Years', 9000),
    months: createCountField('Months', 100_000, '1'),
    weeks: createCountField('Weeks', 100_000),
    days: createCountField('Days', MAX_DAY_COUNT),
  },
  buildResult(values, formatter) {
    const { startDate, operation, ...period } = values;
    const resultDate = shiftByPeriod(startDate, operation, period);
    return {
      ...describeResultDate(resultDate, formatPeriod(period, formatter), values, formatter),
      formula: 'Date = start date ± (years and months) ± (weeks and days)',
      explanation:
        'Years and months come first, then weeks and days. In a month that lacks the start day, its last day is used: one month after 31 January is the end of February.',
    };
  },
});

const workdaysMode = createMode({
  id: 'workdays',
  label: 'Workdays',
  fields: {
    ...sharedFields,
    workdayCount: createIntegerField({
      label: 'Number of workdays',
      initialValue: '10',
      min: 0,
      max: MAX_DAY_COUNT,
      presets: ['5', '10', '20', '30', '60'],
    }),
  },
  buildResult(values, formatter) {
    const { startDate, operation, workdayCount } = values;
    const resultDate = shiftByWorkdays(startDate, operation, workdayCount);
    const unit = workdayCount === 1 ? 'workday' : 'workdays';
    const amountText = `${formatter.formatInteger(workdayCount)} ${unit}`;
    return {
      ...describeResultDate(resultDate, amountText, values, formatter),
      formula: 'Date = start date ± workdays',
      explanation:
        'Workdays are Monday to Friday; public holidays are not skipped. The start date is not counted, so one workday after a Friday, Saturday or Sunday is Monday.',
    };
  },
});

const modes = [periodMode, workdaysMode];

export default function AddToDateScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={modes} />;
}
