import type { NumberFormatter } from '@/lib/number/numberFormatter';
import { formatOperand, formatSuperscript } from '@/lib/text/mathNotation';

import { calculateModularPower, calculateModulo } from './modular';

/** Above these, the steps would run to dozens of lines, and only state the result. */
const MAX_DESCRIBED_EXPONENT = 1_000_000n;
const MAX_DESCRIBED_MODULUS = 1_000_000_000_000n;

type ModularPower = { base: bigint; exponent: bigint; modulus: bigint; power: bigint };
type ModularInverse = { value: bigint; modulus: bigint; inverse: bigint };

/** `exponent` must not be negative. */
export function buildModularPowerSteps(
  { base, exponent, modulus, power }: ModularPower,
  { formatInteger }: NumberFormatter,
): string[] {
  const modulusText = formatInteger(modulus);
  const describePower = (partExponent: bigint, remainder: bigint) =>
    `${formatOperand(formatInteger(base))}${formatSuperscript(partExponent)} mod ${modulusText} = ${formatInteger(remainder)}`;
  if (exponent < 3n || exponent > MAX_DESCRIBED_EXPONENT || modulus > MAX_DESCRIBED_MODULUS) {
    return [describePower(exponent, power)];
  }

  const squares: { powerOfTwo: bigint; remainder: bigint }[] = [];
  for (let powerOfTwo = 1n; powerOfTwo <= exponent; powerOfTwo *= 2n) {
    squares.push({ powerOfTwo, remainder: calculateModularPower(base, powerOfTwo, modulus) });
  }
  const lines = squares.map(({ powerOfTwo, remainder }) => describePower(powerOfTwo, remainder));
  const squaringStep = ['Square each remainder in turn:', ...lines].join('\n');

  const factors = squares.filter(({ powerOfTwo }) => (exponent & powerOfTwo) !== 0n);
  if (factors.length === 1) return [squaringStep];
  const sumText = factors.map(({ powerOfTwo }) => formatInteger(powerOfTwo)).join(' + ');
  const productText = factors.map(({ remainder }) => formatInteger(remainder)).join(' × ');
  return [
    squaringStep,
    `Split the exponent:\n${formatInteger(exponent)} = ${sumText}`,
    `Multiply those remainders:\n(${productText}) mod ${modulusText} = ${formatInteger(power)}`,
  ];
}

export function buildModularInverseSteps(
  { value, modulus, inverse }: ModularInverse,
  { formatInteger }: NumberFormatter,
): string[] {
  const formatFactor = (factor: bigint) => formatOperand(formatInteger(factor));
  const modulusText = formatInteger(modulus);
  const checkStep = `Check:\n(${formatInteger(value)} × ${formatInteger(inverse)}) mod ${modulusText} = 1`;
  const residue = calculateModulo(value, modulus);
  if (residue === 1n || modulus > MAX_DESCRIBED_MODULUS) return [checkStep];

  const lines = ['Divide until the remainder is 1:'];
  let [dividend, divisor] = [modulus, residue];
  while (divisor > 1n) {
    const remainder = dividend % divisor;
    lines.push(
      `${formatInteger(dividend)} = ${formatInteger(dividend / divisor)} × ${formatInteger(divisor)} + ${formatInteger(remainder)}`,
    );
    [dividend, divisor] = [divisor, remainder];
  }

  // Back substitution gives the Bézout coefficient of the least magnitude.
  const coefficient = 2n * inverse > modulus ? inverse - modulus : inverse;
  const modulusCoefficient = (1n - coefficient * residue) / modulus;
  const reductionStep = `${formatInteger(value)} mod ${modulusText} = ${formatInteger(residue)}`;
  return [
    ...(residue === value ? [] : [reductionStep]),
    lines.join('\n'),
    `Work back through the lines:\n1 = ${formatFactor(coefficient)} × ${formatInteger(residue)} + ${formatFactor(modulusCoefficient)} × ${modulusText}`,
    `Take the multiplier of ${formatInteger(residue)}:\n${formatInteger(coefficient)} mod ${modulusText} = ${formatInteger(inverse)}`,
    checkStep,
  ];
}
