import { Decimal, dropGuardDigits, type DecimalValue } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { DAY, HOUR, MINUTE } from '@/lib/units/factors';
import { formatMeasurement } from '@/lib/units/formatMeasurement';
import type { Unit } from '@/lib/units/unit';

/** The models ignore rotation, flattening and moons, so further digits have no meaning. */
const ESTIMATE_DIGIT_COUNT = 3;

const SECOND_UNIT = { symbol: 's', seconds: new Decimal(1) };
const LARGER_TIME_UNITS = [
  { symbol: 'years', seconds: DAY.times('365.25') },
  { symbol: 'days', seconds: DAY },
  { symbol: 'h', seconds: HOUR },
  { symbol: 'min', seconds: MINUTE },
];

export function formatEstimate(value: DecimalValue, formatter: NumberFormatter): string {
  return formatter.formatSignificant(value, ESTIMATE_DIGIT_COUNT);
}

/** Converts `baseValue` to `unit`. A compound unit ignores `digitCount`: "4 st 2 lb", "0 st 0.4 lb". */
export function formatEstimateInUnit(
  baseValue: Decimal,
  unit: Unit,
  formatter: NumberFormatter,
  digitCount = ESTIMATE_DIGIT_COUNT,
): string {
  const value = unit.convertFromBase(baseValue);
  if (unit.parts) return formatMeasurement(value, unit, formatter, value.lessThan(1) ? 1 : 0);
  return `${formatter.formatSignificant(value, digitCount)} ${unit.symbol}`;
}

/** Uses the largest unit of which `seconds` holds at least two: "92.6 min", "365 days". */
export function formatEstimatedDuration(
  seconds: Decimal,
  formatter: NumberFormatter,
  digitCount = ESTIMATE_DIGIT_COUNT,
): string {
  const unit =
    LARGER_TIME_UNITS.find((candidate) =>
      dropGuardDigits(seconds).greaterThanOrEqualTo(candidate.seconds.times(2)),
    ) ?? SECOND_UNIT;
  return `${formatter.formatSignificant(seconds.div(unit.seconds), digitCount)} ${unit.symbol}`;
}
