import { clampNumber } from '@/lib/number/clampNumber';
import { SIGNIFICANT_DIGITS, type Decimal } from '@/lib/number/decimal';
import { convertUnit } from '@/lib/units/convertUnit';
import { formatSource, type Notation } from '@/lib/units/describeConversion';
import { formatMeasurement } from '@/lib/units/formatMeasurement';
import type { Unit } from '@/lib/units/unit';

import { findKitchenFraction } from './kitchenFraction';

/** The list rounds to the digits that a kitchen can measure, but keeps every integer digit. */
const LIST_DIGIT_COUNT = 4;

/** Fewer decimals would contradict the fraction beside them: ⅛ is 0.125. */
const MIN_FRACTION_DECIMALS = 3;

function findMeasureFraction(value: Decimal, unit: Unit) {
  const isCupOrSpoon = /(cup|spoon)$/.test(unit.id);
  return isCupOrSpoon ? findKitchenFraction(value) : null;
}

/** Writes cups and spoons also as a fraction: "100 g = 0.8 US cup ≈ ¾ US cup". */
export const KITCHEN_NOTATION: Notation = {
  formatMeasurement(value, unit, formatter) {
    const integerDigitCount = value.e + 1;
    const digitCount = clampNumber(integerDigitCount, LIST_DIGIT_COUNT, SIGNIFICANT_DIGITS);
    const text = `${formatter.formatSignificant(value, digitCount)} ${unit.symbol}`;
    const fraction = findMeasureFraction(value, unit);
    return fraction ? `${text} (${fraction.isExact ? '' : '≈ '}${fraction.text})` : text;
  },

  formatEquation(value, fromUnit, toUnit, formatter) {
    const sourceFraction = findMeasureFraction(value, fromUnit);
    const sourceText = sourceFraction?.isExact
      ? `${sourceFraction.text} ${fromUnit.symbol}`
      : formatSource(value, fromUnit, formatter);
    const result = convertUnit(value, fromUnit, toUnit);
    const fraction = findMeasureFraction(result, toUnit);
    const decimals = Math.max(formatter.decimals, fraction ? MIN_FRACTION_DECIMALS : 0);
    const equation = `${sourceText} = ${formatMeasurement(result, toUnit, formatter, decimals)}`;
    if (!fraction) return equation;
    return `${equation} ${fraction.isExact ? '=' : '≈'} ${fraction.text} ${toUnit.symbol}`;
  },
};
