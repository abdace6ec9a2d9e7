import { createCalendarDate } from '../calendarDate';
import { measureClockInterval, measureDateTimeInterval, subtractBreak } from './timeInterval';

describe('measureClockInterval', () => {
  it.each([
    [32_400, 61_200, { seconds: 28_800, isOvernight: false }],
    [81_000, 22_500, { seconds: 27_900, isOvernight: true }],
    [32_400, 32_400, { seconds: 0, isOvernight: false }],
    [0, 86_400, { seconds: 86_400, isOvernight: false }],
  ])('measures from second %d to second %d', (startTime, endTime, expected) => {
    expect(measureClockInterval(startTime, endTime)).toEqual(expected);
  });
});

describe('measureDateTimeInterval', () => {
  const start = { date: createCalendarDate(2027, 3, 1), time: 81_000 };
  const end = { date: createCalendarDate(2027, 4, 10), time: 22_500 };

  it('ignores the daylight saving transitions of the device', () => {
    expect(measureDateTimeInterval(start, end)).toEqual({ seconds: 3_397_500, isSwapped: false });
  });

  it('swaps reversed arguments', () => {
    expect(measureDateTimeInterval(end, start)).toEqual({ seconds: 3_397_500, isSwapped: true });
  });
});

describe('subtractBreak', () => {
  it('accepts a break equal to the interval', () => {
    expect(subtractBreak(1800, 30)).toBe(0);
  });

  it('rejects a break longer than the interval', () => {
    expect(() => subtractBreak(1799, 30)).toThrow('The break is longer than the interval');
  });
});
