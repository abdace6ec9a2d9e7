import { formatIsoDate, parseIsoDate } from '@/tests/isoDates';

import { shiftByPeriod, shiftByWorkdays } from './shiftDate';

describe('shiftByPeriod', () => {
  it.each([
    ['2027-01-31', 'add', { months: 1 }, '2027-02-28'],
    ['2027-01-30', 'add', { months: 1, days: 2 }, '2027-03-02'],
    ['2028-02-29', 'add', { years: 1, months: 1 }, '2029-03-29'],
    ['2027-03-13', 'add', { weeks: 2, days: 2 }, '2027-03-29'],
    ['2027-03-31', 'subtract', { months: 1, days: 1 }, '2027-02-27'],
    ['9999-12-30', 'add', { days: 1 }, '9999-12-31'],
  ])('from %s, %s %j gives %s', (start, operation, period, expected) => {
    expect(formatIsoDate(shiftByPeriod(parseIsoDate(start), operation, period))).toBe(expected);
  });

  it.each([
    ['9999-12-31', 'add', 'The result is after the year 9999'],
    ['1000-01-01', 'subtract', 'The result is before the year 1000'],
  ])('from %s, refuses to %s a day', (start, operation, expected) => {
    expect(() => shiftByPeriod(parseIsoDate(start), operation, { days: 1 })).toThrow(expected);
  });
});

describe('shiftByWorkdays', () => {
  // 2027-01-08 is a Friday.
  it.each([
    ['2027-01-08', 'add', 1, '2027-01-11'],
    ['2027-01-08', 'add', 10, '2027-01-22'],
    ['2027-01-09', 'add', 0, '2027-01-09'],
    ['2027-01-09', 'add', 1, '2027-01-11'],
    ['2027-01-09', 'add', 5, '2027-01-15'],
    ['2027-01-10', 'add', 5, '2027-01-15'],
    ['2027-01-09', 'subtract', 5, '2027-01-04'],
    ['2027-01-10', 'subtract', 1, '2027-01-08'],
    ['2027-01-11', 'subtract', 1, '2027-01-08'],
  ])('from %s, %s %i gives %s', (start, operation, count, expected) => {
    expect(formatIsoDate(shiftByWorkdays(parseIsoDate(start), operation, count))).toBe(expected);
  });

  it('rejects a result with a five-digit year', () => {
    expect(() => shiftByWorkdays(parseIsoDate('9999-12-31'), 'add', 1)).toThrow(
      'The result is after the year 9999',
    );
  });
});
