import { createCalendarDate } from '@/lib/datetime/calendarDate';
import { createLoan } from '@/tests/createLoan';
import { formatIsoDate } from '@/tests/isoDates';

import { buildAmortizationSchedule } from './amortization';
import { getPaymentDate, sumRowsByYear } from './scheduleCalendar';

it.each([
  [0, '2027-01-31'],
  [1, '2027-02-28'],
  [2, '2027-03-31'],
  [13, '2028-02-29'],
])('dates row %i of a loan that starts on 31 January 2027 as %s', (rowIndex, expected) => {
  expect(formatIsoDate(getPaymentDate(createCalendarDate(2027, 1, 31), rowIndex))).toBe(expected);
});

describe('sumRowsByYear', () => {
  const { rows } = buildAmortizationSchedule(createLoan('25000', '7.5', 60));
  const formatRow = ({ year, payment, principal, interest, balance }) =>
    [year, payment, principal, interest, balance].join(' ');

  it('sums 12 rows a loan year without a date', () => {
    expect(formatRow(sumRowsByYear(rows, null)[0])).toBe('1 6011.4 4281.59 1729.81 20718.41');
  });

  it.each([
    ['first', 0, '2027 1001.9 691.55 310.35 24308.45'],
    ['last', -1, '2032 5009.46 4841.47 167.99 0'],
  ])(
    'sums the partial %s calendar year of a loan that starts in November',
    (_, index, expected) => {
      expect(formatRow(sumRowsByYear(rows, createCalendarDate(2027, 11, 15)).at(index))).toBe(
        expected,
      );
    },
  );
});
