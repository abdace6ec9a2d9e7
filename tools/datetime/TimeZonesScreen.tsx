import { formatDate } from '@/components/date/deviceDateFormat';
import { formatTime } from '@/components/date/deviceTimeFormat';
import type { FieldValues } from '@/components/form/field';
import { createDateField } from '@/components/form/fields/dateField';
import { createTimeField } from '@/components/form/fields/timeField';
import { createTimeZoneField, getDeviceCity } from '@/components/form/fields/timeZoneField';
import { ToolForm } from '@/components/form/ToolForm';
import type { ToolResult } from '@/components/results/toolResult';
import type { ToolScreenProps } from '@/lib/catalog/tool';
import { getLocalCalendarDate } from '@/lib/datetime/calendarDate';
import { formatDuration } from '@/lib/datetime/time/duration';
import { getZoneCity, type City } from '@/lib/datetime/zones/cities';
import { convertTime, formatDayChange, type TargetTime } from '@/lib/datetime/zones/convertTime';
import { formatUtcOffset } from '@/lib/datetime/zones/zonedTime';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { createCityListField } from './time/cityListField';
import { occurrenceField } from './time/occurrenceField';
import { TargetTimeList } from './time/TargetTimeList';

const INITIAL_TARGET_ZONES = ['Europe/London', 'Asia/Kathmandu', 'Pacific/Auckland'];

/** New York replaces a target that is the device's own zone. */
function getInitialCities(): City[] {
  const deviceZoneName = getDeviceCity().zoneName;
  return INITIAL_TARGET_ZONES.map((zoneName) =>
    getZoneCity(zoneName === deviceZoneName ? 'America/New_York' : zoneName),
  );
}

const fields = {
  time: createTimeField({ label: 'Time', initialValue: '09:00' }),
  date: createDateField({ label: 'Date', getInitialDate: getLocalCalendarDate }),
  sourceCity: createTimeZoneField({ label: 'From', getInitialCity: getDeviceCity }),
  occurrence: occurrenceField,
  targetCities: createCityListField({ label: 'To', getInitialCities }),
};

function formatTargetTime({ city, time, dayChange, offsetSeconds }: TargetTime): string {
  const dayText = dayChange === 0 ? '' : ` ${formatDayChange(dayChange)}`;
  return `${city.name} ${formatTime(time)}${dayText} (${formatUtcOffset(offsetSeconds)})`;
}

function describeOffsetDifference(seconds: number, formatter: NumberFormatter): string {
  if (seconds === 0) return 'has the same time as';
  return `is ${formatDuration(Math.abs(seconds), formatter)} ${seconds > 0 ? 'ahead of' : 'behind'}`;
}

function buildTimeZonesResult(
  values: FieldValues<typeof fields>,
  formatter: NumberFormatter,
): ToolResult {
  const { kind, source, targets } = convertTime(values);
  const sourceName = values.sourceCity.name;
  const sourceOffset = formatUtcOffset(source.offsetSeconds);
  const enteredTime = formatTime(values.time);
  const notesByKind = {
    unique: [],
    skipped: [
      `${enteredTime} does not exist in ${sourceName} on this date, because the clocks go forward. The result is for ${formatTime(source.time)} on ${formatDate(source.date)}.`,
    ],
    repeated: [
      `${enteredTime} happens twice in ${sourceName} on this date, because the clocks go back. The result is for the ${values.occurrence} time, at ${sourceOffset}.`,
    ],
  };

  return {
    primary: { label: 'Local times', value: targets.map(formatTargetTime).join('\n') },
    primaryContent: <TargetTimeList targets={targets} />,
    caption: `At ${formatTime(source.time)} in ${sourceName} (${sourceOffset})`,
    notes: notesByKind[kind],
    formula: 'Target time = time − source offset + target offset',
    steps: targets.map(({ city, offsetSeconds }) => {
      const difference = describeOffsetDifference(offsetSeconds - source.offsetSeconds, formatter);
      return `${city.name} ${difference} ${sourceName}`;
    }),
    explanation:
      'Offsets come from the time zone database of this device, and include daylight saving on the chosen date. A country may change its rules for future dates.',
  };
}

export default function TimeZonesScreen({ tool }: ToolScreenProps) {
  return <ToolForm tool={tool} fields={fields} buildResult={buildTimeZonesResult} />;
}
