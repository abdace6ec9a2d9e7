import { mapField, type Field } from '@/components/form/field';
import { createUnitChoiceField } from '@/components/form/fields/unitChoiceField';
import { UNITS_PER_YEAR } from '@/lib/finance/growth/duration';
import type { Decimal } from '@/lib/number/decimal';

const MAX_YEARS = 100;

const UNITS = {
  years: { label: 'Years', kind: 'decimal', min: '0.01' },
  months: { label: 'Months', kind: 'integer', min: 1 },
  days: { label: 'Days', kind: 'integer', min: 1 },
} as const;

/** A time in one of `unitIds`. Its value is in years. */
export function createDurationField(
  initialValue: string,
  unitIds: readonly (keyof typeof UNITS)[] = ['years', 'months', 'days'],
): Field<Decimal> {
  const units = unitIds.map((unitId) => ({
    ...UNITS[unitId],
    value: unitId,
    symbol: unitId,
    max: MAX_YEARS * UNITS_PER_YEAR[unitId],
  }));
  return mapField(
    createUnitChoiceField({ label: 'Time', initialValue, units, width: 'half' }),
    ({ value, unitId }) => value.dividedBy(UNITS_PER_YEAR[unitId]),
  );
}
