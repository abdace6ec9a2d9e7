import { formatTerms } from '@/lib/algebra/formatTerms';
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

export function formatAngle(
  angleDegrees: Decimal,
  unit: PolarAngleUnit,
  { formatNumber }: NumberFormatter,
): string {
  const angle = convertAngle(angleDegrees, 'deg', unit);
  const text = formatNumber(angle);
  if (unit === 'pi') return formatTerms([formatSimpleFraction(angle) ?? text], ['π']);
  return unit === 'deg' ? `${text}°` : `${text} rad`;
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
