import { createDisplayFormatter } from '@/lib/number/numberFormatter';

import { formatPeriod } from './period';

const formatter = createDisplayFormatter({ decimals: 10, numberFormat: 'comma' });

it.each([
  [{ years: 1, months: 0, days: 22 }, '1 year 22 days'],
  [{ weeks: 1912, days: 1 }, '1.912 weeks 1 day'],
  [{ years: 0, days: 0 }, '0 days'],
])('formats %j as %j', (period, expected) => {
  expect(formatPeriod(period, formatter)).toBe(expected);
});
