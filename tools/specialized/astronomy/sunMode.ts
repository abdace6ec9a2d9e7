import { differenceInSeconds } from 'date-fns/differenceInSeconds';

import { formatTime } from '@/components/date/deviceTimeFormat';
import { createTimeZoneField } from '@/components/form/fields/timeZoneField';
import { createMode } from '@/components/form/toolMode';
import type { ResultItem } from '@/components/results/toolResult';
import {
  describeEndlessTwilight,
  describeHorizon,
  describeZoneMismatch,
  hasCrossings,
} from '@/lib/astronomy/describeSunDay';
import { calculateSunDay, type SunDay } from '@/lib/astronomy/sun';
import { getZonedMinute, resolveZonedDay, type ZonedDay } from '@/lib/astronomy/zonedDay';
import { formatDuration, SECONDS_PER_DAY, SECONDS_PER_MINUTE } from '@/lib/datetime/time/duration';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { coordinatesField } from './coordinatesField';
import { buildZoneHistoryNotes, observationDateField } from './observationDate';

function formatEventTimes(instants: Date[], zoneName: string): string {
  if (instants.length === 0) return 'None';
  return instants
    .map((instant) => formatTime(getZonedMinute(instant, zoneName).time))
    .join(' and ');
}

/** Lists the events of the day in chronological order. */
function buildEventItems(
  { horizon, twilights, solarNoon }: SunDay,
  zoneName: string,
): ResultItem[] {
  const labelEvents = (label: string, instants: Date[]) =>
    instants.map((instant) => ({ label, instant }));
  return [
    ...labelEvents('Sun rises', horizon.ascents),
    ...labelEvents('Solar noon', solarNoon ? [solarNoon] : []),
    ...labelEvents('Sun sets', horizon.descents),
    ...twilights.flatMap(({ name, ascents }) => labelEvents(`${name} dawn`, ascents)),
    ...twilights.flatMap(({ name, descents }) => labelEvents(`${name} dusk`, descents)),
  ]
    .sort((left, right) => left.instant.getTime() - right.instant.getTime())
    .map(({ label, instant }) => ({ label, value: formatEventTimes([instant], zoneName) }));
}

function describeClockChange(
  { start, end }: ZonedDay,
  formatter: NumberFormatter,
): string | undefined {
  const daySeconds = differenceInSeconds(end, start);
  if (daySeconds === SECONDS_PER_DAY) return undefined;
  return `The clocks change on this date, so it lasts ${formatDuration(daySeconds, formatter)}.`;
}

export const sunMode = createMode({
  id: 'sun',
  label: 'Sun',
  fields: {
    coordinates: coordinatesField,
    date: observationDateField,
    sunCity: createTimeZoneField({
      label: 'Time zone',
      getInitialCity: () => ({ name: 'London', zoneName: 'Europe/London' }),
    }),
  },
  buildResult({ coordinates, date, sunCity: { zoneName } }, formatter) {
    const day = resolveZonedDay(date, zoneName);
    const sunDay = calculateSunDay(coordinates, day);
    const { horizon, daylightSeconds } = sunDay;
    const daylightMinutes = Math.round(daylightSeconds / SECONDS_PER_MINUTE);
    const sunriseItem = { label: 'Sunrise', value: formatEventTimes(horizon.ascents, zoneName) };
    const sunsetItem = { label: 'Sunset', value: formatEventTimes(horizon.descents, zoneName) };
    const polarItem = {
      label: 'No sunrise or sunset',
      value: horizon.isAboveAtStart ? 'Polar day' : 'Polar night',
    };
    const [primary, ...tiles] = hasCrossings(horizon) ? [sunriseItem, sunsetItem] : [polarItem];

    return {
      primary,
      caption: describeHorizon(horizon),
      tiles: [
        ...tiles,
        {
          label: 'Daylight',
          value: formatDuration(daylightMinutes * SECONDS_PER_MINUTE, formatter),
        },
      ],
      notes: [
        describeZoneMismatch(sunDay, day),
        describeEndlessTwilight(sunDay),
        describeClockChange(day, formatter),
        ...buildZoneHistoryNotes(date),
      ].filter((note) => note !== undefined),
      details: buildEventItems(sunDay, zoneName),
      formula:
        'Sunrise and sunset: 50 arcminutes below the horizon\nCivil twilight: down to 6°\nNautical twilight: down to 12°\nAstronomical twilight: down to 18°',
      explanation:
        'The angles are those of the Sun’s center, from Astronomy Engine, at sea level with a flat horizon. Hills and weather can move the times by a few minutes, and by more near the poles. North and east are positive.',
    };
  },
});
