import { formatIsoDate, parseIsoRange } from '@/tests/isoDates';

import { calculateAge } from './age';

it('returns the age with its totals', () => {
  expect(calculateAge(parseIsoRange('1990-05-17', '2027-01-08'))).toMatchObject({
    years: 36,
    months: 7,
    days: 22,
    totalMonths: 439,
    totalDays: 13_385,
  });
});

it.each([
  ['1990-05-17', '2027-05-16', false],
  ['1990-05-17', '2027-05-17', true],
  ['1990-05-17', '1990-05-17', false],
  ['2000-02-29', '2027-02-28', true],
  ['2000-02-29', '2028-02-28', false],
])('for a birth on %s, reports %s with isBirthday %s', (birthDate, endDate, expected) => {
  expect(calculateAge(parseIsoRange(birthDate, endDate)).isBirthday).toBe(expected);
});

it.each([
  ['1990-05-17', '2027-01-08', '2027-05-17', 129],
  ['1990-05-17', '2027-05-17', '2028-05-17', 366],
  ['2000-02-29', '2027-02-27', '2027-02-28', 1],
  ['2000-02-29', '2027-02-28', '2028-02-29', 366],
])('for a birth on %s, finds the birthday after %s', (birthDate, endDate, ...expected) => {
  const { nextBirthday, daysUntilNextBirthday } = calculateAge(parseIsoRange(birthDate, endDate));
  expect([formatIsoDate(nextBirthday), daysUntilNextBirthday]).toEqual(expected);
});
