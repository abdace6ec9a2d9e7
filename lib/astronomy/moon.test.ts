// Expected values come from PyEphem.
import { createCalendarDate } from '@/lib/datetime/calendarDate';

import { calculateMoonDay } from './moon';
import { resolveZonedDay } from './zonedDay';

function calculateJanuaryDay(day: number, zoneName = 'UTC') {
  return calculateMoonDay(resolveZonedDay(createCalendarDate(2027, 1, day), zoneName));
}

describe('calculateMoonDay', () => {
  it.each([
    [7, 'New moon'],
    [8, 'Waxing crescent'],
    [15, 'First quarter'],
    [21, 'Waxing gibbous'],
    [22, 'Full moon'],
    [23, 'Waning gibbous'],
    [29, 'Last quarter'],
    [30, 'Waning crescent'],
  ])('names January %d, 2027 %j', (day, expected) => {
    expect(calculateJanuaryDay(day).phaseName).toBe(expected);
  });

  it('assigns the full moon to the date of the time zone', () => {
    expect(calculateJanuaryDay(23, 'Pacific/Auckland').phaseName).toBe('Full moon');
  });

  it.each([
    [11, 0.116],
    [18, 0.781],
    [26, 0.793],
  ])('gives January %d an illuminated fraction of %d', (day, expected) => {
    expect(calculateJanuaryDay(day).illuminatedFraction).toBeCloseTo(expected, 2);
  });

  it.each([
    [18, true],
    [26, false],
  ])('sets isWaxing on January %d to %s', (day, expected) => {
    expect(calculateJanuaryDay(day).isWaxing).toBe(expected);
  });

  it.each([
    ['nextFullMoon', '2027-01-22T12:17:18Z'],
    ['nextNewMoon', '2027-02-06T15:56:03Z'],
  ] as const)('finds %s within a minute of %s', (key, expected) => {
    expect(Math.abs(calculateJanuaryDay(8)[key].getTime() - Date.parse(expected))).toBeLessThan(
      60_000,
    );
  });
});
