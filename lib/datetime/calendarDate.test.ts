import { formatIsoDate } from '@/tests/isoDates';

import { getLocalCalendarDate } from './calendarDate';

it.each(['00:00', '23:59'])("returns the device's own date at %s local time", (time) => {
  expect(formatIsoDate(getLocalCalendarDate(new Date(`2027-01-08T${time}`)))).toBe('2027-01-08');
});
