import { createCalendarDate } from '@/lib/datetime/calendarDate';

import { getZonedMinute, resolveZonedDay } from './zonedDay';

describe('resolveZonedDay', () => {
  it.each([
    ['Europe/London', 3, 28, '2027-03-28T00:00Z', '2027-03-28T23:00Z'],
    ['Europe/London', 10, 31, '2027-10-30T23:00Z', '2027-11-01T00:00Z'],
    ['America/Havana', 3, 14, '2027-03-14T05:00Z', '2027-03-15T04:00Z'],
    ['America/Havana', 11, 7, '2027-11-07T04:00Z', '2027-11-08T05:00Z'],
  ])('spans the clock change in %s on 2027-%d-%d', (zoneName, month, day, start, end) => {
    expect(resolveZonedDay(createCalendarDate(2027, month, day), zoneName)).toMatchObject({
      start: new Date(start),
      end: new Date(end),
    });
  });

  it('rejects the date that Samoa skipped', () => {
    expect(() => resolveZonedDay(createCalendarDate(2011, 12, 30), 'Pacific/Apia')).toThrow(
      'This time zone skipped this date',
    );
  });
});

describe('getZonedMinute', () => {
  it('keeps the last seconds of a day on their date', () => {
    expect(getZonedMinute(new Date('2027-06-21T23:59:45Z'), 'UTC')).toEqual({
      date: createCalendarDate(2027, 6, 21),
      time: 86_340,
    });
  });
});
