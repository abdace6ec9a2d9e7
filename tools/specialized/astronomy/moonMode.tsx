import { formatDate } from '@/components/date/deviceDateFormat';
import { formatTime } from '@/components/date/deviceTimeFormat';
import { createChoiceField } from '@/components/form/fields/choiceField';
import { createTimeZoneField, getDeviceCity } from '@/components/form/fields/timeZoneField';
import { createMode } from '@/components/form/toolMode';
import { calculateMoonDay } from '@/lib/astronomy/moon';
import { getZonedMinute, resolveZonedDay } from '@/lib/astronomy/zonedDay';

import { MoonPhaseView } from './MoonPhaseView';
import { buildZoneHistoryNotes, observationDateField } from './observationDate';

function formatInstant(instant: Date, zoneName: string): string {
  const { date, time } = getZonedMinute(instant, zoneName);
  return `${formatDate(date)}, ${formatTime(time)}`;
}

export const moonMode = createMode({
  id: 'moon',
  label: 'Moon',
  fields: {
    date: observationDateField,
    moonCity: createTimeZoneField({ label: 'Time zone', getInitialCity: getDeviceCity }),
    hemisphere: createChoiceField({
      label: 'Hemisphere',
      options: [
        { value: 'northern', label: 'Northern' },
        { value: 'southern', label: 'Southern' },
      ],
    }),
  },
  buildResult({ date, moonCity: { zoneName }, hemisphere }, { formatFixed }) {
    const { phaseName, illuminatedFraction, isWaxing, nextFullMoon, nextNewMoon } =
      calculateMoonDay(resolveZonedDay(date, zoneName));
    // One decimal, so that a thin crescent is not 0% illuminated.
    const illuminationText = `${formatFixed(illuminatedFraction * 100, 1)}% illuminated`;
    return {
      primary: { label: 'Moon phase', value: `${phaseName}, ${illuminationText}` },
      primaryContent: (
        <MoonPhaseView
          appearance={{ illuminatedFraction, isWaxing, hemisphere }}
          phaseName={phaseName}
          illuminationText={illuminationText}
        />
      ),
      caption: `As seen from the ${hemisphere} hemisphere`,
      tiles: [
        { label: 'Next full moon', value: formatInstant(nextFullMoon, zoneName) },
        { label: 'Next new moon', value: formatInstant(nextNewMoon, zoneName) },
      ],
      notes: buildZoneHistoryNotes(date),
      formula: 'Illumination = (1 + cos i) ÷ 2',
      explanation:
        'The phase angle i lies between the Sun and Earth, seen from the Moon. The picture and the illumination are for noon in the chosen time zone; in the sky the Moon also appears tilted. The next full and new moon count from the start of the chosen date. Positions come from Astronomy Engine.',
    };
  },
});
