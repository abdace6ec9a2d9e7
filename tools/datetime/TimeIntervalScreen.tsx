import { addDays } from 'date-fns/addDays';

import { formatTime } from '@/components/date/deviceTimeFormat';
import { makeOptional } from '@/components/form/field';
import { createDateField } from '@/components/form/fields/dateField';
import { createIntegerField } from '@/components/form/fields/numberFields';
import { createRowsField } from '@/components/form/fields/rowsField';
import { createTimeField } from '@/components/form/fields/timeField';
import { ToolForm } from '@/components/form/ToolForm';
import { createMode } from '@/components/form/toolMode';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { getLocalCalendarDate } from '@/lib/datetime/calendarDate';
import { measureClockInterval, measureDateTimeInterval } from '@/lib/datetime/time/timeInterval';

import { durationField } from './time/durationField';
import { buildDurationBlocks, buildIntervalResult } from './time/durationResult';

const startTimeField = createTimeField({ label: 'Start time', initialValue: '22:30' });
const endTimeField = createTimeField({ label: 'End time', initialValue: '06:15' });
const breakField = makeOptional(
  createIntegerField({
    label: 'Break',
    initialValue: '30',
    suffix: 'min',
    presets: ['0', '15', '30', '45', '60'],
    min: 0,
    max: 1_000_000,
  }),
);

const timesMode = createMode({
  id: 'times',
  label: 'Two times',
  fields: { startTime: startTimeField, endTime: endTimeField, breakMinutes: breakField },
  buildResult({ startTime, endTime, breakMinutes }, formatter) {
    const { seconds, isOvernight } = measureClockInterval(startTime, endTime);
    return {
      ...buildIntervalResult(seconds, breakMinutes, formatter),
      caption: `${formatTime(startTime)} to ${formatTime(endTime)}${isOvernight ? ' the next day' : ''}`,
      notes: isOvernight ? ['The interval runs over midnight, so it ends on the next day.'] : [],
    };
  },
});

const datesMode = createMode({
  id: 'dates',
  label: 'Several days',
  fields: {
    startDate: createDateField({ label: 'Start date', getInitialDate: getLocalCalendarDate }),
    startTime: startTimeField,
    endDate: createDateField({
      label: 'End date',
      getInitialDate: () => addDays(getLocalCalendarDate(), 2),
    }),
    endTime: endTimeField,
    breakMinutes: breakField,
  },
  buildResult({ startDate, startTime, endDate, endTime, breakMinutes }, formatter) {
    const { seconds, isSwapped } = measureDateTimeInterval(
      { date: startDate, time: startTime },
      { date: endDate, time: endTime },
    );
    return {
      ...buildIntervalResult(seconds, breakMinutes, formatter),
      notes: isSwapped ? ['The end is before the start, so the two were swapped.'] : [],
    };
  },
});

const sumMode = createMode({
  id: 'sum',
  label: 'Sum',
  heading: 'Type 1:30, 1h 30m or 90 min',
  fields: {
    durations: createRowsField({
      rowName: 'duration',
      fields: { duration: durationField },
      initialRows: [{ duration: '7:45' }, { duration: '8:30' }, { duration: '-0:45' }],
      minRowCount: 1,
      maxRowCount: 40,
    }),
  },
  buildResult({ durations }, formatter) {
    const totalSeconds = durations.reduce((sum, { duration }) => sum + duration, 0);
    return {
      ...buildDurationBlocks(totalSeconds, formatter),
      formula: 'Total time = sum of the durations',
      explanation:
        'A duration with a minus sign is subtracted. 1:30 means 1 hour 30 minutes, and 0:01:30 means 1 minute 30 seconds.',
    };
  },
});

const modes = [timesMode, datesMode, sumMode];

export default function TimeIntervalScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} modes={modes} />;
}
