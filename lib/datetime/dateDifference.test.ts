import { parseIsoRange } from '@/tests/isoDates';

import { calculateDateDifference } from './dateDifference';

// Expected values are from relativedelta of Python's dateutil.
it.each([
  ['2027-01-08', '2027-01-08', 0, 0, 0],
  ['2027-01-31', '2027-03-01', 0, 1, 1],
  ['2019-07-31', '2019-12-30', 0, 4, 30],
  ['2027-01-31', '2027-02-28', 0, 1, 0],
  ['2028-01-31', '2028-02-28', 0, 0, 28],
  ['2027-01-31', '2027-04-30', 0, 3, 0],
  ['2000-02-29', '2027-03-28', 27, 0, 28],
  ['1000-01-01', '9999-12-31', 8999, 11, 30],
])('splits %s to %s into %i years, %i months and %i days', (start, end, years, months, days) => {
  expect(calculateDateDifference(parseIsoRange(start, end))).toMatchObject({ years, months, days });
});

it.each([
  ['February', '2027-01-31', '2027-03-01', 29],
  ['the start of daylight saving in Berlin', '2019-03-30', '2019-03-31', 1],
  ['the end of daylight saving in New York', '2027-11-07', '2027-11-08', 1],
  ['a century year without a leap day', '1900-02-28', '1900-03-01', 1],
  ['all four-digit years', '1000-01-01', '9999-12-31', 3_287_181],
])('counts the total days across %s', (_description, start, end, expected) => {
  expect(calculateDateDifference(parseIsoRange(start, end)).totalDays).toBe(expected);
});
