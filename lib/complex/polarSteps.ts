import type Fraction from 'fraction.js';

import { formatPower, formatPowerBase, formatRadical } from '@/lib/arithmetic/exponentNotation';
import { formatEquality } from '@/lib/arithmetic/formatEquality';
import { addWithoutResidue, Decimal, subtractWithoutResidue } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatFractionOperand } from '@/lib/rational/formatFraction';
import { formatOperand } from '@/lib/text/mathNotation';

import type { Complex } from './complex';
import { formatAngle, formatPolar, selectAngleSign } from './formatComplex';
import type { Polar, PolarAngleUnit } from './polar';
import type { ComplexPower } from './powers';

const POLAR_OPERATIONS = {
  '×': {
    modulusAction: 'Multiply',
    angleAction: 'Add',
    angleOperator: '+',
    combineModuli: (left: Decimal, right: Decimal) => left.times(right),
    combineAngles: addWithoutResidue,
  },
  '÷': {
    modulusAction: 'Divide',
    angleAction: 'Subtract',
    angleOperator: '−',
    combineModuli: (left: Decimal, right: Decimal) => left.dividedBy(right),
    combineAngles: subtractWithoutResidue,
  },
};

export type PolarOperator = keyof typeof POLAR_OPERATIONS;

/** Returns the step that converts the number `name` from `polar` to the equal `value`. */
export function describeRectangularForm(
  name: string,
  { value, polar }: { value: Complex; polar: Polar },
  unit: PolarAngleUnit,
  formatter: NumberFormatter,
): string {
  const { modulus, angleDegrees } = polar;
  const formatPart = (functionName: string, part: Decimal) =>
    `${formatter.formatNumber(modulus)} × ${functionName}(${formatAngle(angleDegrees, unit, formatter)}) ${formatEquality(part, formatter, [modulus])}`;
  return `Real and imaginary part of ${name}:\n${formatPart('cos', value.real)}\n${formatPart('sin', value.imaginary)}`;
}

function describeArgument(
  { real, imaginary }: Complex,
  angleDegrees: Decimal,
  unit: PolarAngleUnit,
  formatter: NumberFormatter,
): string {
  const angleText = formatAngle(angleDegrees, unit, formatter);
  if (real.isZero() && imaginary.isZero()) return '0 has no argument';
  if (real.isZero() || imaginary.isZero()) return `z lies on an axis, at ${angleText}`;

  const { formatNumber } = formatter;
  const halfTurnText = ` ${imaginary.isNegative() ? '−' : '+'} ${unit === 'deg' ? '180°' : 'π'}`;
  const arctangentText = `atan(${formatNumber(imaginary)} ÷ ${formatOperand(formatNumber(real))})`;
  return `Argument:\n${arctangentText}${real.isNegative() ? halfTurnText : ''} ${selectAngleSign([angleDegrees], unit, formatter)} ${angleText}`;
}

/** Returns the steps that convert `value` to the equal `polar`. */
export function buildPolarFormSteps(
  { value, polar }: { value: Complex; polar: Polar },
  unit: PolarAngleUnit,
  formatter: NumberFormatter,
): string[] {
  const parts = [value.real, value.imaginary];
  const squares = parts.map((part) => `${formatPowerBase(formatter.formatNumber(part))}²`);
  return [
    `Modulus:\n√(${squares.join(' + ')}) ${formatEquality(polar.modulus, formatter, parts)}`,
    describeArgument(value, polar.angleDegrees, unit, formatter),
  ];
}

export function buildPolarOperationSteps(
  { left, operator, right }: { left: Polar; operator: PolarOperator; right: Polar },
  unit: PolarAngleUnit,
  formatter: NumberFormatter,
): string[] {
  const operation = POLAR_OPERATIONS[operator];
  const moduli = [left.modulus, right.modulus];
  const modulus = operation.combineModuli(left.modulus, right.modulus);
  const moduliText = moduli.map((value) => formatter.formatNumber(value)).join(` ${operator} `);

  const angleDegrees = operation.combineAngles(left.angleDegrees, right.angleDegrees);
  const angles = [left.angleDegrees, right.angleDegrees, angleDegrees];
  const [leftText, rightText, angleText] = angles.map((angle) =>
    formatAngle(angle, unit, formatter),
  );
  return [
    `${operation.modulusAction} the moduli:\n${moduliText} ${formatEquality(modulus, formatter, moduli)}`,
    `${operation.angleAction} the angles:\n${leftText} ${operation.angleOperator} ${right.angleDegrees.lessThan(0) ? `(${rightText})` : rightText} ${selectAngleSign(angles, unit, formatter)} ${angleText}`,
  ];
}

export function buildPowerSteps(
  { polarBase, polarPower }: ComplexPower,
  exponent: Fraction,
  unit: PolarAngleUnit,
  formatter: NumberFormatter,
): string[] {
  if (polarBase.modulus.isZero()) return ['Every positive power of 0 is 0'];
  const angles = [polarBase.angleDegrees, polarPower.angleDegrees];
  const [baseAngle, powerAngle] = angles.map((angle) => formatAngle(angle, unit, formatter));
  const powerText = formatPower(formatter.formatNumber(polarBase.modulus), exponent, formatter);
  return [
    `Write z in polar form:\n${formatPolar(polarBase, unit, formatter)}`,
    `Raise the modulus:\n${powerText} ${formatEquality(polarPower.modulus, formatter, [polarBase.modulus])}`,
    `Multiply the angle:\n${baseAngle} × ${formatFractionOperand(exponent, formatter)} ${selectAngleSign(angles, unit, formatter)} ${powerAngle}`,
  ];
}

export function buildRootSteps(
  { radicand, degree, principalRoot }: { radicand: Polar; degree: number; principalRoot: Polar },
  unit: PolarAngleUnit,
  formatter: NumberFormatter,
): string[] {
  if (radicand.modulus.isZero()) return ['Every root of 0 is 0'];
  const angles = [radicand.angleDegrees, principalRoot.angleDegrees];
  const [radicandAngle, rootAngle] = angles.map((angle) => formatAngle(angle, unit, formatter));
  const radicalText = formatRadical(formatter.formatNumber(radicand.modulus), degree);
  return [
    `Write z in polar form:\n${formatPolar(radicand, unit, formatter)}`,
    `Modulus of each root:\n${radicalText} ${formatEquality(principalRoot.modulus, formatter, [radicand.modulus])}`,
    `Angle of the principal root:\n${radicandAngle} ÷ ${degree} ${selectAngleSign(angles, unit, formatter)} ${rootAngle}`,
    `Add ${formatAngle(Decimal.div(360, degree), unit, formatter)} for each further root`,
  ];
}
