import { addMonths } from 'date-fns/addMonths';

import { createRange } from '@/lib/createRange';
import type { CalendarDate } from '@/lib/datetime/calendarDate';
import { sumDecimals } from '@/lib/number/decimal';

import type { ScheduleRow } from './amortization';
import { MONTHS_PER_YEAR } from '../periods';

/** Counts from `firstPaymentDate`, so a day that a short month clamps returns in the next one. */
export function getPaymentDate(firstPaymentDate: CalendarDate, rowIndex: number): CalendarDate {
  return addMonths(firstPaymentDate, rowIndex);
}

/** Sums `rows` by calendar year, or by loan year from 1 when `firstPaymentDate` is null. */
export function sumRowsByYear(
  rows: readonly ScheduleRow[],
  firstPaymentDate: CalendarDate | null,
): (ScheduleRow & { year: number })[] {
  const firstYear = firstPaymentDate?.getFullYear() ?? 1;
  const monthOffset = firstPaymentDate?.getMonth() ?? 0;
  const yearCount = Math.ceil((monthOffset + rows.length) / MONTHS_PER_YEAR);

  return createRange(yearCount).map((yearIndex) => {
    const startIndex = yearIndex * MONTHS_PER_YEAR - monthOffset;
    const yearRows = rows.slice(Math.max(0, startIndex), startIndex + MONTHS_PER_YEAR);
    const principal = sumDecimals(yearRows.map((row) => row.principal));
    const interest = sumDecimals(yearRows.map((row) => row.interest));
    return {
      year: firstYear + yearIndex,
      payment: principal.plus(interest),
      principal,
      interest,
      balance: yearRows[yearRows.length - 1].balance,
    };
  });
}
