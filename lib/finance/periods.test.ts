import { formatYearsAndMonths } from './periods';

it.each([
  [0, '0 months'],
  [12, '1 year'],
  [61, '5 years 1 month'],
])('formats %i months as "%s"', (monthCount, expected) => {
  expect(formatYearsAndMonths(monthCount)).toBe(expected);
});
