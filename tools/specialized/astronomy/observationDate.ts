import { mapField } from '@/components/form/field';
import { createDateField } from '@/components/form/fields/dateField';
import { checkSupportedDate } from '@/lib/astronomy/supportedDate';
import { getLocalCalendarDate, type CalendarDate } from '@/lib/datetime/calendarDate';

/** The IANA database does not distinguish the histories of all places before this year. */
const MIN_RELIABLE_ZONE_YEAR = 1970;

export const observationDateField = mapField(
  createDateField({ label: 'Date', getInitialDate: getLocalCalendarDate }),
  checkSupportedDate,
);

export function buildZoneHistoryNotes(date: CalendarDate): string[] {
  return date.getFullYear() < MIN_RELIABLE_ZONE_YEAR
    ? [
        `Time zone records before ${MIN_RELIABLE_ZONE_YEAR} are incomplete, so local clocks may have shown other times.`,
      ]
    : [];
}
