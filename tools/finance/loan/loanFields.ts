import { makeOptional, mapField, type Field, type FieldWidth } from '@/components/form/field';
import { createDateField } from '@/components/form/fields/dateField';
import { createMoneyField } from '@/components/form/fields/numberFields';
import { createUnitChoiceField } from '@/components/form/fields/unitChoiceField';
import { MAX_TERM_MONTHS } from '@/lib/finance/loan/solveLoan';
import { MONTHS_PER_YEAR } from '@/lib/finance/periods';
import { InputError } from '@/lib/InputError';

const MONTHS_UNIT = {
  value: 'months',
  label: 'Months',
  symbol: 'months',
  kind: 'integer',
  min: 1,
  max: MAX_TERM_MONTHS,
} as const;

const YEARS_UNIT = {
  value: 'years',
  label: 'Years',
  symbol: 'years',
  kind: 'decimal',
  greaterThan: 0,
  max: MAX_TERM_MONTHS / MONTHS_PER_YEAR,
} as const;

type TermFieldOptions = {
  label?: string;
  initialValue: string;
  initialUnitId: 'months' | 'years';
  presetYears?: readonly number[];
  width?: FieldWidth;
};

/** A term that is typed in months or years. Its value is the number of months. */
export function createTermField({
  label = 'Term',
  initialValue,
  initialUnitId,
  presetYears = [],
  width,
}: TermFieldOptions): Field<number> {
  const field = createUnitChoiceField({
    label,
    width,
    units: initialUnitId === 'months' ? [MONTHS_UNIT, YEARS_UNIT] : [YEARS_UNIT, MONTHS_UNIT],
    initialValue,
    presets: {
      months: presetYears.map((years) => String(years * MONTHS_PER_YEAR)),
      years: presetYears.map(String),
    },
  });

  return mapField(field, ({ value, unitId }, { formatExact }) => {
    const termMonths = unitId === 'years' ? value.times(MONTHS_PER_YEAR) : value;
    if (!termMonths.isInteger()) {
      throw new InputError(
        `This is ${formatExact(termMonths)} months. Enter a term of whole months.`,
      );
    }
    return termMonths.toNumber();
  });
}

/** The last fields of every loan form. */
export const repaymentFields = {
  extraPayment: makeOptional(createMoneyField({ label: 'Extra per month', width: 'half' })),
  firstPaymentDate: makeOptional(createDateField({ label: 'First payment date' })),
};
