import { formatIsoDate } from '@/tests/isoDates';

import { parseCalendarDate } from './parseCalendarDate';

it.each([
  ['01/02/2027', 'dmy', '2027-02-01'],
  ['01/02/2027', 'mdy', '2027-01-02'],
  ['1.2.2027', 'dmy', '2027-02-01'],
  ['01022027', 'dmy', '2027-02-01'],
  ['20270102', 'ymd', '2027-01-02'],
  ['20051112', 'dmy', '2005-11-12'],
  ['20270108', 'mdy', '2027-01-08'],
  ['20051990', 'dmy', '1990-05-20'],
  [' 2027-01-02 ', 'dmy', '2027-01-02'],
  ['17 May 1990', 'mdy', '1990-05-17'],
  ['Friday, 8th of January 2027', 'mdy', '2027-01-08'],
  ['2027–01–08', 'mdy', '2027-01-08'],
  ['Sept 3rd, 1990', 'dmy', '1990-09-03'],
  ['２９/０２/２０２８', 'dmy', '2028-02-29'],
])('reads %j in the %s order as %s', (text, dateOrder, expected) => {
  expect(formatIsoDate(parseCalendarDate(text, dateOrder))).toBe(expected);
});

it.each([
  ['29/02/2027', 'dmy', 'February 2027 has no day 29'],
  ['13/01/2027', 'mdy', 'There is no month 13'],
  ['01/02/27', 'dmy', 'Enter the year with four digits'],
  ['01/02/2027', 'ymd', 'Enter the date as YYYY-MM-DD'],
  ['soon', 'mdy', 'Enter the date as MM/DD/YYYY'],
])('rejects %j in the %s order', (text, dateOrder, expected) => {
  expect(() => parseCalendarDate(text, dateOrder)).toThrow(expected);
});
