import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';

/** Midnight in UTC. Its getters read UTC, so date-fns gives the same results in every device zone. */
export type CalendarDate = InstanceType<typeof UTCDateMini>;

/** The order of day, month and year in a date written with digits. */
export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

export const NUMERIC_DATE_PATTERNS: Record<DateOrder, string> = {
  dmy: 'dd/MM/yyyy',
  mdy: 'MM/dd/yyyy',
  ymd: 'yyyy-MM-dd',
};

const TEXT_DATE_PATTERNS: Record<DateOrder, string> = {
  dmy: 'd MMM yyyy',
  mdy: 'MMM d, yyyy',
  ymd: 'yyyy-MM-dd',
};

/** `month` runs from 1 to 12. */
export function createCalendarDate(year: number, month: number, day: number): CalendarDate {
  return new UTCDateMini(year, month - 1, day);
}

/** Returns the date that the device's calendar shows at `instant`. */
export function getLocalCalendarDate(instant = new Date()): CalendarDate {
  return createCalendarDate(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

/** Returns a date for a result, such as "8 Jan 2027". */
export function formatCalendarDate(date: CalendarDate, dateOrder: DateOrder): string {
  return format(date, TEXT_DATE_PATTERNS[dateOrder]);
}

/** Returns a date as it is typed, such as "08/01/2027". */
export function formatNumericDate(date: CalendarDate, dateOrder: DateOrder): string {
  return format(date, NUMERIC_DATE_PATTERNS[dateOrder]);
}

export function formatWeekday(date: CalendarDate): string {
  return format(date, 'EEEE');
}
