import { InputError } from '@/lib/InputError';

import type { ClockTime } from './clockTime';
import { SECONDS_PER_DAY, SECONDS_PER_MINUTE } from './duration';
import { countLocalSeconds, type LocalDateTime } from './localDateTime';

/** An `endTime` before `startTime` lies on the next day. */
export function measureClockInterval(startTime: ClockTime, endTime: ClockTime) {
  const isOvernight = endTime < startTime;
  return { seconds: endTime - startTime + (isOvernight ? SECONDS_PER_DAY : 0), isOvernight };
}

/** An `end` before `start` is swapped with it. */
export function measureDateTimeInterval(start: LocalDateTime, end: LocalDateTime) {
  const difference = countLocalSeconds(end) - countLocalSeconds(start);
  return { seconds: Math.abs(difference), isSwapped: difference < 0 };
}

export function subtractBreak(intervalSeconds: number, breakMinutes: number): number {
  const netSeconds = intervalSeconds - breakMinutes * SECONDS_PER_MINUTE;
  if (netSeconds < 0) throw new InputError('The break is longer than the interval', 'breakMinutes');
  return netSeconds;
}
