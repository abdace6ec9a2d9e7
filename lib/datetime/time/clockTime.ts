import { SECONDS_PER_DAY, splitSeconds } from './duration';

/** Whole seconds since midnight. 86,400 is 24:00, the end of the day. */
export type ClockTime = number;

export type HourCycle = 12 | 24;

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns "21:05" or "9:05 PM", with seconds unless they are zero. */
export function formatClockTime(time: ClockTime, hourCycle: HourCycle): string {
  const { hours, minutes, seconds } = splitSeconds(time);
  const minutesText = (seconds > 0 ? [minutes, seconds] : [minutes]).map(padTwoDigits).join(':');
  if (hourCycle === 24) return `${padTwoDigits(hours)}:${minutesText}`;

  const period = time % SECONDS_PER_DAY < SECONDS_PER_DAY / 2 ? 'AM' : 'PM';
  return `${hours % 12 || 12}:${minutesText} ${period}`;
}
