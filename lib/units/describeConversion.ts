import { Decimal, dropGuardDigits, subtractWithoutResidue } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import { getUnitParts } from './compoundUnit';
import { convertUnit } from './convertUnit';
import { ANGLE_MARKS, formatMeasurement } from './formatMeasurement';
import type { Unit } from './unit';

/** A factor of more digits than this is shown rounded to ROUNDED_FACTOR_DIGITS. */
const MAX_EXACT_FACTOR_DIGITS = 20;
const ROUNDED_FACTOR_DIGITS = 12;

/** An operand is shown at the highest decimals setting, so that 1.5 never reads as 2. */
const OPERAND_DECIMALS = 12;

/** The conversion `value × factor + offset`. */
type LinearMap = { factor: Decimal; offset: Decimal };

type Expression = { text: string; isExact: boolean };

function getLinearMap(fromUnit: Unit, toUnit: Unit): LinearMap {
  const [valueAt1, valueAt2] = [1, 2].map((value) =>
    convertUnit(new Decimal(value), fromUnit, toUnit),
  );
  const factor = valueAt2.minus(valueAt1);
  return { factor: dropGuardDigits(factor), offset: subtractWithoutResidue(valueAt1, factor) };
}

function isExactFactor(factor: Decimal): boolean {
  return factor.precision() <= MAX_EXACT_FACTOR_DIGITS;
}

function formatFactor(factor: Decimal, formatter: NumberFormatter): string {
  return isExactFactor(factor)
    ? formatter.formatExact(factor)
    : formatter.formatSignificant(factor, ROUNDED_FACTOR_DIGITS);
}

function appendOffset(text: string, offset: Decimal, formatter: NumberFormatter): string {
  if (offset.isZero()) return text;
  return `${text} ${offset.isNegative() ? '−' : '+'} ${formatter.formatExact(offset.abs())}`;
}

/** Prefers the exact factor (÷ 1.609344 to × 0.621…), then the larger one (÷ 1,000 to × 0.001). */
function prefersDivision(multiplier: Decimal, divisor: Decimal): boolean {
  if (isExactFactor(multiplier) !== isExactFactor(divisor)) return isExactFactor(divisor);
  return divisor.greaterThan(multiplier);
}

function buildExpression(
  operand: string,
  fromUnit: Unit,
  toUnit: Unit,
  formatter: NumberFormatter,
): Expression {
  if (fromUnit.isReciprocal !== toUnit.isReciprocal) {
    const dividend = convertUnit(new Decimal(1), fromUnit, toUnit);
    return {
      text: `${formatFactor(dividend, formatter)} ÷ ${operand}`,
      isExact: isExactFactor(dividend),
    };
  }

  const { factor, offset } = getLinearMap(fromUnit, toUnit);
  const inverse = getLinearMap(toUnit, fromUnit);
  if (prefersDivision(factor, inverse.factor)) {
    const dividend = offset.isZero()
      ? operand
      : `(${appendOffset(operand, inverse.offset.negated(), formatter)})`;
    return {
      text: `${dividend} ÷ ${formatFactor(inverse.factor, formatter)}`,
      isExact: isExactFactor(inverse.factor),
    };
  }

  const isOffsetOnly = factor.equals(1) && !offset.isZero();
  const product = isOffsetOnly ? operand : `${operand} × ${formatFactor(factor, formatter)}`;
  return { text: appendOffset(product, offset, formatter), isExact: isExactFactor(factor) };
}

function getVariableName({ name, symbol }: Unit): string {
  return ANGLE_MARKS.includes(symbol) ? `${name.toLowerCase()}s` : symbol;
}

/** Returns text such as "°F = °C × 1.8 + 32", with "≈" when the factor is shown rounded. */
export function formatFormula(fromUnit: Unit, toUnit: Unit, formatter: NumberFormatter): string {
  const [fromPart] = getUnitParts(fromUnit);
  const [toPart] = getUnitParts(toUnit);
  const { text, isExact } = buildExpression(getVariableName(fromPart), fromPart, toPart, formatter);
  return `${getVariableName(toPart)} ${isExact ? '=' : '≈'} ${text}`;
}

export function formatSource(value: Decimal, unit: Unit, formatter: NumberFormatter): string {
  return formatMeasurement(value, unit, formatter, OPERAND_DECIMALS);
}

/** Returns text such as "1 mi = 5,280 ft". */
export function formatEquation(
  value: Decimal,
  fromUnit: Unit,
  toUnit: Unit,
  formatter: NumberFormatter,
): string {
  const fromText = formatSource(value, fromUnit, formatter);
  return `${fromText} = ${formatMeasurement(convertUnit(value, fromUnit, toUnit), toUnit, formatter)}`;
}

/** How a converter writes its result and the rows of its list. */
export type Notation = {
  formatEquation: typeof formatEquation;
  formatMeasurement: typeof formatMeasurement;
};

export const DECIMAL_NOTATION: Notation = { formatEquation, formatMeasurement };

/** Returns the formula with the user's numbers, and a further step for each compound unit. */
export function formatSteps(
  value: Decimal,
  fromUnit: Unit,
  toUnit: Unit,
  formatter: NumberFormatter,
): string[] {
  const [fromPart] = getUnitParts(fromUnit);
  const [toPart] = getUnitParts(toUnit);
  const result = convertUnit(value, fromUnit, toUnit);
  const operand = formatter.formatNumber(value, OPERAND_DECIMALS);
  const { text, isExact } = buildExpression(operand, fromPart, toPart, formatter);
  const sourceText = formatSource(value, fromUnit, formatter);
  const resultText = formatMeasurement(result, toUnit, formatter);
  const partResultText = toUnit.parts ? formatSource(result, toPart, formatter) : resultText;
  return [
    ...(fromUnit.parts ? [`${sourceText} = ${formatSource(value, fromPart, formatter)}`] : []),
    `${text} ${isExact ? '=' : '≈'} ${partResultText}`,
    ...(toUnit.parts ? [`${partResultText} = ${resultText}`] : []),
  ];
}
