import { parseIsoDate, parseIsoRange } from '@/tests/isoDates';

import { countWorkdays } from './workdays';

const JANUARY = parseIsoRange('2027-01-01', '2027-01-31');

it.each([
  ['2027-01-01', '2027-01-31', 21],
  ['2027-01-08', '2027-01-08', 1],
  ['2027-01-09', '2027-01-10', 0],
  ['2027-01-08', '2027-01-11', 2],
  ['1000-01-01', '9999-12-31', 2_347_988],
])('from %s to %s counts %i workdays', (start, end, expected) => {
  expect(countWorkdays(parseIsoRange(start, end), []).workdayCount).toBe(expected);
});

it('splits the days into workdays, weekend days and excluded days', () => {
  expect(countWorkdays(JANUARY, ['2027-01-01', '2027-01-02'].map(parseIsoDate))).toEqual({
    dayCount: 31,
    workdayCount: 20,
    weekendDayCount: 10,
    excludedDayCount: 1,
  });
});

it('excludes a repeated date once', () => {
  const excludedDates = ['2027-01-04', '2027-01-04'].map(parseIsoDate);
  expect(countWorkdays(JANUARY, excludedDates).workdayCount).toBe(20);
});

it('ignores excluded dates outside the range', () => {
  const excludedDates = ['2026-12-31', '2027-02-01'].map(parseIsoDate);
  expect(countWorkdays(JANUARY, excludedDates).workdayCount).toBe(21);
});

it('can exclude the end date', () => {
  const range = parseIsoRange('2027-01-04', '2027-01-08');
  expect(countWorkdays(range, [parseIsoDate('2027-01-08')]).workdayCount).toBe(4);
});
