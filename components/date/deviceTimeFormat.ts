import { getCalendars } from 'expo-localization';

import { formatClockTime, type ClockTime, type HourCycle } from '@/lib/datetime/time/clockTime';

export function getDeviceHourCycle(): HourCycle {
  return getCalendars()[0].uses24hourClock === false ? 12 : 24;
}

/** Returns a time on the device's 12- or 24-hour clock. */
export function formatTime(time: ClockTime): string {
  return formatClockTime(time, getDeviceHourCycle());
}
