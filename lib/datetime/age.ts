import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { CalendarDate } from './calendarDate';
import { calculateDateDifference, type DateDifference } from './dateDifference';
import type { DateRange } from './dateRange';

type Age = DateDifference & {
  isBirthday: boolean;
  /** The first birthday after `endDate`. In a common year, 29 February becomes 28 February. */
  nextBirthday: CalendarDate;
  daysUntilNextBirthday: number;
};

/** Returns the age on `endDate` of a person born on `startDate`. */
export function calculateAge(range: DateRange): Age {
  const difference = calculateDateDifference(range);
  const { years, months, days } = difference;
  const nextBirthday = addYears(range.startDate, years + 1);
  return {
    ...difference,
    isBirthday: years > 0 && months === 0 && days === 0,
    nextBirthday,
    daysUntilNextBirthday: differenceInCalendarDays(nextBirthday, range.endDate),
  };
}
