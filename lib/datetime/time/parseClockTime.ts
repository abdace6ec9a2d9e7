import { EmptyInputError, InputError } from '@/lib/InputError';
import { normalizeCharacters } from '@/lib/number/normalizeCharacters';

import type { ClockTime } from './clockTime';
import { countSeconds, SECONDS_PER_DAY } from './duration';

/** Captures hours, the separator, minutes, seconds, and the first letter of AM or PM. */
const TIME_PATTERN = /^(\d\d??)(?:([:.,h ]?)(\d\d)(?:\2(\d\d))?)? ?(?:h|([ap])\.? ?(?:m\.?)?)?$/;

/** Throws an InputError when the minutes or seconds of "h:mm:ss" exceed 59. */
export function assertMinutesAndSeconds(minutes: number, seconds: number): void {
  if (minutes > 59) throw new InputError('Minutes go up to 59');
  if (seconds > 59) throw new InputError('Seconds go up to 59');
}

function convertTo24Hours(hours: number, isAfternoon: boolean): number {
  if (hours < 1 || hours > 12) throw new InputError('With AM or PM, enter an hour from 1 to 12');
  return (hours % 12) + (isAfternoon ? 12 : 0);
}

/** Reads "22:30", "2230", "22.30", "9" or "9:05:30 pm". Text without AM or PM is 24-hour time. */
export function parseClockTime(text: string): ClockTime {
  const normalizedText = normalizeCharacters(text).trim().toLowerCase().replace(/\s+/g, ' ');
  if (normalizedText === '') throw new EmptyInputError('Enter a time');

  const match = TIME_PATTERN.exec(normalizedText.replace(/ ?: ?/g, ':'));
  if (!match) throw new InputError('Enter a time such as 21:05 or 9:05 PM');

  const [, hourText, , minuteText = '0', secondText = '0', period] = match;
  const [hours, minutes, seconds] = [hourText, minuteText, secondText].map(Number);
  assertMinutesAndSeconds(minutes, seconds);
  const hoursOfDay = period ? convertTo24Hours(hours, period === 'p') : hours;
  const time = countSeconds(hoursOfDay, minutes, seconds);
  if (time > SECONDS_PER_DAY) throw new InputError('Enter a time from 00:00 to 24:00');
  return time;
}
