import type Fraction from 'fraction.js';

import type { Decimal } from '@/lib/number/decimal';
import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatDecimalOrFraction } from '@/lib/rational/formatFraction';
import { formatOperand, formatSuperscript } from '@/lib/text/mathNotation';

import { formatPower, formatRadical } from './exponentNotation';
import { formatEquality } from './formatEquality';

const MAX_WRITTEN_FACTORS = 10n;
const MAX_WRITTEN_ROOT_DEGREE = 12n;

/** Rewrites a power with a non-negative `exponent` as a product or a root, when that is short. */
function describeExpansionSteps(
  baseText: string,
  exponent: Fraction,
  formatter: NumberFormatter,
): string[] {
  const { n: factorCount, d: degree } = exponent;
  const powerText = formatPower(baseText, exponent, formatter);
  if (degree === 1n) {
    if (factorCount < 2n || factorCount > MAX_WRITTEN_FACTORS) return [];
    const factors = Array.from({ length: Number(factorCount) }, () => formatOperand(baseText));
    return [`Write as a product:\n${powerText} = ${factors.join(' × ')}`];
  }
  if (degree > MAX_WRITTEN_ROOT_DEGREE) return [];
  const radical = formatRadical(baseText, Number(degree));
  const rootText = factorCount === 1n ? radical : `(${radical})${formatSuperscript(factorCount)}`;
  return [`Write as a root:\n${powerText} = ${rootText}`];
}

export function describePowerSteps(
  { base, exponent, power }: { base: Fraction; exponent: Fraction; power: Decimal },
  formatter: NumberFormatter,
): string[] {
  const baseText = formatDecimalOrFraction(base, formatter);
  const powerText = formatPower(baseText, exponent, formatter);
  const reciprocalStep = `Write as a reciprocal:\n${powerText} = 1 ÷ ${formatPower(baseText, exponent.abs(), formatter)}`;
  return [
    ...(exponent.lt(0) ? [reciprocalStep] : []),
    ...describeExpansionSteps(baseText, exponent.abs(), formatter),
    `${powerText} ${formatEquality(power, formatter)}`,
  ];
}
