import { formatTerms } from '@/lib/algebra/formatTerms';
import { selectEqualitySign } from '@/lib/arithmetic/formatEquality';
import { formatSimpleFraction } from '@/lib/expression/editor/formatSimpleFraction';
import type { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';

import type { Complex } from './complex';
import { convertAngle, type Polar, type PolarAngleUnit } from './polar';

export function formatComplex(
  { real, imaginary }: Complex,
  { formatNumber }: NumberFormatter,
): string {
  return formatTerms([formatNumber(real), formatNumber(imaginary)], ['', 'i']);
}

/** Returns text such as "−(3/4)π" or "0.2952π". */
function formatPiMultiple(
  multiple: Decimal,
  { formatNumber, localizeText }: NumberFormatter,
): string {
  const fractionText = formatSimpleFraction(multiple.abs());
  const minusSign = multiple.isNegative() ? localizeText('-') : '';
  return formatTerms([fractionText ? minusSign + fractionText : formatNumber(multiple)], ['π']);
}

export function formatAngle(
  angleDegrees: Decimal,
  unit: PolarAngleUnit,
  formatter: NumberFormatter,
): string {
  const angle = convertAngle(angleDegrees, 'deg', unit);
  if (unit === 'pi') return formatPiMultiple(angle, formatter);
  return formatter.formatNumber(angle) + (unit === 'deg' ? '°' : ' rad');
}

/** Returns "≈" when a step shows any of the angles rounded in `unit`, and "=" otherwise. */
export function selectAngleSign(
  anglesDegrees: readonly Decimal[],
  unit: PolarAngleUnit,
  formatter: NumberFormatter,
): string {
  const decimalAngles = anglesDegrees
    .map((angleDegrees) => convertAngle(angleDegrees, 'deg', unit))
    .filter((angle) => unit !== 'pi' || formatSimpleFraction(angle) === null);
  return selectEqualitySign(decimalAngles, formatter);
}

/** Returns text such as "2 ∠ 60°". The number 0 has no angle. */
export function formatPolar(
  { modulus, angleDegrees }: Polar,
  unit: PolarAngleUnit,
  formatter: NumberFormatter,
): string {
  if (modulus.isZero()) return '0';
  return `${formatter.formatNumber(modulus)} ∠ ${formatAngle(angleDegrees, unit, formatter)}`;
}
